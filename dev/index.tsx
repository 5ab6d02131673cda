/** The development entry point: the real app, with stand-ins for what this device lacks. */
import './browserPolyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { type ReactNode, use } from 'react';

import { App } from '@/App';

import { loadDevServices } from './services';
import { StandInPromptHost } from './StandInPrompt';

declare global {
  /** End-to-end tests set this, so that one build works with a server on any port. */
  var fernpayApiUrl: string | undefined;
}

const SERVER_PORT = 8000;

// On a phone, the server runs on the computer that serves the bundle.
const serverHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const config = {
  apiUrl:
    globalThis.fernpayApiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${serverHost}:${SERVER_PORT}`,
};
const servicesPromise = loadDevServices();

function DevApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <App config={config} services={services}>
      <StandInPromptHost />
    </App>
  );
}

registerRootComponent(DevApp);
