import { screen } from '@testing-library/react-native';

import { buildContract, buildOffer, CONTRACT_ID } from '@/testing/fixtures/contracts';
import { fillField, pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const CONTRACT_PATH = `/contracts/${CONTRACT_ID}`;

function openOffer() {
  return renderApp({ link: `contracts/${CONTRACT_ID}` });
}

async function typeSignature() {
  await pressButton('Read and sign');
  await pressButton('Continue to sign');
  await fillField('Full name', 'Amara Okafor');
}

beforeEach(() => {
  mockEndpoint('get', '/contracts', [buildOffer({ revision: 3 })]);
  mockEndpoint('get', `${CONTRACT_PATH}/document`, '%PDF');
});

it('signs the displayed revision with a step-up token', async () => {
  const requests = mockEndpoint('post', `${CONTRACT_PATH}/sign`, buildContract());
  await openOffer();
  await typeSignature();
  mockEndpoint('get', '/contracts', [buildContract()]);

  await pressButton('Sign contract');

  expect(await screen.findByText('Contract signed')).toBeVisible();
  expect(requests[0]?.body).toEqual({ signedName: 'Amara Okafor', revision: 3 });
  expect(requests[0]?.headers.get('X-Step-Up-Token')).toBe('step-up-token');
});

it('offers no signature while the document is not displayed', async () => {
  mockOutage('get', `${CONTRACT_PATH}/document`);
  await openOffer();

  await pressButton('Read and sign');

  await screen.findByText("Couldn't reach the server");
  expect(screen.queryByRole('button', { name: 'Continue to sign' })).toBeNull();
});

it('returns to the document when the employer changes it before the signature', async () => {
  await openOffer();
  await typeSignature();
  mockRefusal('post', `${CONTRACT_PATH}/sign`, { code: 'contract_changed' }, 409);
  mockEndpoint('get', '/contracts', [buildOffer({ revision: 4 })]);

  await pressButton('Sign contract');

  expect(await screen.findByText(/This is the new version/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Sign contract' })).toBeNull();
});

it('declines with a note', async () => {
  const requests = mockEndpoint(
    'post',
    `${CONTRACT_PATH}/decline`,
    buildOffer({ status: 'terminated' }),
  );
  await openOffer();
  await pressButton('Decline');
  await fillField('Note to the employer', 'Too few hours');

  await pressButton('Decline offer');

  await screen.findByText('Offer declined');
  expect(requests[0]?.body).toEqual({ note: 'Too few hours' });
});
