import { act, screen } from '@testing-library/react-native';

import { REVEAL_TIMEOUT_MS } from '@/components/cards/useCardReveal';
import { buildVirtualCard, CARD_DETAILS, mockCards } from '@/testing/fixtures/cards';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

// Tests that render the app hang if their file switches between real and fake timers.
jest.useFakeTimers({ advanceTimers: true });

it('hides the details after the timeout', async () => {
  mockCards([buildVirtualCard()]);
  mockEndpoint('post', '/cards/virtual-1/reveal', CARD_DETAILS);
  await renderApp({ link: 'cards' });
  await pressButton('Show details');
  await screen.findByText('4999 9900 1234 4821');

  await act(async () => jest.advanceTimersByTime(REVEAL_TIMEOUT_MS));

  expect(screen.queryByText('4999 9900 1234 4821')).toBeNull();
});
