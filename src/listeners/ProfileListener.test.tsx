import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@/testing/fixtures/activity';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

it('reports a time zone that changed while the app was in the background', async () => {
  const requests = mockEndpoint('patch', '/me', buildUser());
  await renderApp();
  await screen.findByText('Amara');
  act(() => focusManager.setFocused(false));
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
    .mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(requests[0]?.body).toEqual({ timeZone: 'Asia/Tokyo' }));
});
