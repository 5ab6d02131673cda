import { useEffect } from 'react';

import { useServices } from '@/services';

/** Keeps amounts out of the app switcher while a user is signed in. */
export function AppSwitcherListener(): null {
  const { screenCapture } = useServices();

  useEffect(() => {
    void screenCapture.hideInAppSwitcher();
    return () => void screenCapture.showInAppSwitcher();
  }, [screenCapture]);

  return null;
}
