import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createReleaseConfig } from '@/config';
import { nativeServices } from '@/services/native';

const config = createReleaseConfig(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { config, services: nativeServices }));
