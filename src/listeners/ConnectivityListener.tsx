import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

function applyNetworkState(state: NetworkState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

/** Tells the query cache when the phone is online and when the app is in the foreground. */
export function ConnectivityListener(): null {
  useEffect(() => {
    void getNetworkStateAsync().then(applyNetworkState);
    const networkSubscription = addNetworkStateListener(applyNetworkState);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        // Android can miss a network change while the app is frozen in the background.
        void getNetworkStateAsync().then(applyNetworkState);
      }
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, []);

  return null;
}
