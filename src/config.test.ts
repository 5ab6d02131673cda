import { createReleaseConfig } from './config';

it.each([undefined, 'http://api.fernpay.example'])('refuses the API address %j', (apiUrl) => {
  expect(() => createReleaseConfig(apiUrl)).toThrow('apiUrl must start with https://');
});

it('removes a trailing slash from the API address', () => {
  expect(createReleaseConfig('https://api.fernpay.example/').apiUrl).toBe(
    'https://api.fernpay.example',
  );
});
