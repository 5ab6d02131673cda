import { screen } from '@testing-library/react-native';

import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

it('sends the token of the link', async () => {
  const requests = mockEndpoint('post', '/me/email-confirmation', null);

  await renderApp({ link: 'confirm-email/confirm%3A1a%3Ab-c_d' });

  expect(await screen.findByText('Email confirmed')).toBeVisible();
  expect(requests[0]?.body).toEqual({ token: 'confirm:1a:b-c_d' });
});

it('shows why a link was refused', async () => {
  mockRefusal('post', '/me/email-confirmation', { reason: 'This link has expired.' });

  await renderApp({ link: 'confirm-email/expired' });

  expect(await screen.findByText('This link has expired.')).toBeVisible();
});
