/** Links from outside the app. One that arrives while signed out opens after sign-in. */
import { Linking } from 'react-native';

import { getAuthSession } from '@/store/auth.store';

export const DEEP_LINK_PREFIX = 'fernpay://';

// Any app or page can send a link, and its parameters go into API paths. A query, an escaped slash
// or a ".." segment could direct a request, with the session token, to another endpoint.
// %3A is the colon of a signed token.
const VALID_LINK = /^fernpay:\/\/[\w-]+(\/[\w-]([\w.:-]|%3A)*)*\/?$/;

let pendingUrl: string | null = null;

export async function loadLaunchUrl(): Promise<void> {
  const url = await Linking.getInitialURL();
  pendingUrl = url && VALID_LINK.test(url) ? url : null;
}

/** Returns the URL once, because each sign-in and each error recovery mounts a new navigator. */
function takePendingUrl(): string | null {
  if (!getAuthSession()) {
    return null;
  }
  const url = pendingUrl;
  pendingUrl = null;
  return url;
}

function subscribeToUrls(openUrl: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (!VALID_LINK.test(url)) {
      return;
    }
    if (getAuthSession()) {
      openUrl(url);
    } else {
      pendingUrl = url;
    }
  });
  return () => subscription.remove();
}

export const linking = {
  prefixes: [DEEP_LINK_PREFIX],
  // initialRouteName puts the tabs below a deep-linked screen, so that Back has a target.
  config: { initialRouteName: 'Tabs' },
  getInitialURL: takePendingUrl,
  subscribe: subscribeToUrls,
};
