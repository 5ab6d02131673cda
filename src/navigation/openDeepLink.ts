import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  getStateFromPath,
} from '@react-navigation/native';

import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const linkingConfig = { screens: createPathConfigForStaticNavigation(RootStack) ?? {} };

/** Opens `path` from outside the navigator, once that is ready. An unknown path is ignored. */
export function openDeepLink(path: string): void {
  const state = getStateFromPath(path, linkingConfig);
  const action = state && getActionFromState(state, linkingConfig);
  if (!action) {
    return;
  }
  if (navigationRef.isReady()) {
    navigationRef.dispatch(action);
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigationRef.dispatch(action);
  });
}
