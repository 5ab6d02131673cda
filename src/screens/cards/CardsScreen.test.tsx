import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildPhysicalCard,
  buildVirtualCard,
  CARD_DETAILS,
  mockCards,
} from '@/testing/fixtures/cards';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint, mockOutage } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const FORMATTED_NUMBER = '4999 9900 1234 4821';

async function renderCards(cards = [buildVirtualCard()]) {
  mockCards(cards);
  const services = await renderApp({ link: 'cards' });
  await screen.findByText('No payments yet');
  return services;
}

async function swipeToPhysicalCard() {
  const carousel = await screen.findByLabelText('Your cards');
  await act(async () =>
    fireEvent.scroll(carousel, { nativeEvent: { contentOffset: { x: 1000 } } }),
  );
}

describe('reveal', () => {
  async function renderRevealedCard() {
    mockEndpoint('post', '/cards/virtual-1/reveal', CARD_DETAILS);
    const services = await renderCards();
    await pressButton('Show details');
    await screen.findByText(FORMATTED_NUMBER);
    return services;
  }

  async function readAsyncStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  it('shows the expiry and security code', async () => {
    await renderRevealedCard();

    expect(screen.getByText('Expires 01/30')).toBeVisible();
    expect(screen.getByText('Security code 907')).toBeVisible();
  });

  it('sends no request when device authentication fails', async () => {
    const requests = mockEndpoint('post', '/cards/virtual-1/reveal', CARD_DETAILS);
    const { deviceAuthentication } = await renderCards();
    jest.mocked(deviceAuthentication.authenticate).mockResolvedValue('failed');

    await pressButton('Show details');

    expect(await screen.findByRole('alert')).toBeVisible();
    expect(requests).toEqual([]);
  });

  it('blocks screen capture while the details show', async () => {
    const { screenCapture } = await renderRevealedCard();

    expect(screenCapture.preventCapture).toHaveBeenCalledTimes(1);
    expect(screenCapture.allowCapture).not.toHaveBeenCalled();
  });

  it('allows screen capture again once the details are hidden', async () => {
    const { screenCapture } = await renderRevealedCard();

    await pressButton('Hide details');

    expect(screenCapture.allowCapture).toHaveBeenCalledTimes(1);
  });

  it('hides the details on leaving the screen', async () => {
    await renderRevealedCard();

    await pressControl('tab', 'Home');

    await screen.findByText('No transactions yet');
    expect(screen.queryByText(FORMATTED_NUMBER, { includeHiddenElements: true })).toBeNull();
  });

  it.each(['inactive', 'background'] as const)(
    'hides the details in app state %s',
    async (state) => {
      await renderRevealedCard();

      act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));

      expect(screen.queryByText(FORMATTED_NUMBER)).toBeNull();
    },
  );

  it('keeps the number out of a later write to AsyncStorage', async () => {
    const frozenCard = buildVirtualCard({ state: 'frozen' });
    await renderRevealedCard();
    mockEndpoint('post', '/cards/virtual-1/freeze', frozenCard);
    mockCards([frozenCard]);

    await pressButton('Freeze');

    await waitFor(async () => expect(await readAsyncStorage()).toContain('frozen'));
    expect(await readAsyncStorage()).not.toContain(CARD_DETAILS.number);
  });
});

describe('freeze', () => {
  it('does not show Frozen when the server does not confirm', async () => {
    mockOutage('post', '/cards/virtual-1/freeze');
    await renderCards();

    await pressButton('Freeze');

    expect(await screen.findByText("Couldn't reach the server")).toBeVisible();
    expect(screen.queryByText('Frozen')).toBeNull();
  });

  it('sends frozen false for a frozen card', async () => {
    const requests = mockEndpoint('post', '/cards/virtual-1/freeze', buildVirtualCard());
    await renderCards([buildVirtualCard({ state: 'frozen' })]);

    await pressButton('Unfreeze');

    await screen.findByText('Your card works again');
    expect(requests[0]?.body).toEqual({ frozen: false });
  });

  it('is disabled offline', async () => {
    await renderCards();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Freeze' })).toBeDisabled();
  });
});

describe('limit', () => {
  const limitedCard = buildVirtualCard({ limitMonthlyCents: 150_000, spentThisMonthCents: 60_000 });

  it('shows the spend against the limit', async () => {
    await renderCards([limitedCard]);

    expect(await screen.findByLabelText('Monthly limit used')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('sends the typed amount in cents', async () => {
    const requests = mockEndpoint('post', '/cards/virtual-1/limit', limitedCard);
    await renderCards();
    await pressButton('Set limit');
    await fillField('Limit in USD', '1.234,56');

    await pressButton('Save limit');

    await screen.findByText('Limit saved');
    expect(requests[0]?.body).toEqual({ limitMonthlyCents: 123_456 });
  });

  it('sends null to remove the limit', async () => {
    const requests = mockEndpoint('post', '/cards/virtual-1/limit', buildVirtualCard());
    await renderCards([limitedCard]);
    await pressButton('Set limit');

    await pressButton('Remove limit');

    await screen.findByText('Limit removed');
    expect(requests[0]?.body).toEqual({ limitMonthlyCents: null });
  });
});

describe('physical card', () => {
  it('is offered on the second tile when there is none', async () => {
    await renderCards();

    await swipeToPhysicalCard();

    expect(screen.getByRole('button', { name: 'Get a physical card' })).toBeVisible();
  });

  it('cannot be activated while ordered', async () => {
    await renderCards([buildVirtualCard(), buildPhysicalCard({ state: 'ordered' })]);

    await swipeToPhysicalCard();

    expect(screen.getByText('Ordered')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Activate/ })).toBeNull();
  });

  it.each(['shipped', 'inactive'] as const)('can be activated while %s', async (state) => {
    await renderCards([buildVirtualCard(), buildPhysicalCard({ state })]);

    await swipeToPhysicalCard();

    expect(screen.getByRole('button', { name: /Activate/ })).toBeVisible();
  });
});

it('explains an empty list', async () => {
  mockCards([]);

  await renderApp({ link: 'cards' });

  expect(await screen.findByText('No card yet')).toBeVisible();
});
