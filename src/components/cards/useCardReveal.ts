import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRevealCard } from '@/api/cards.api';
import type { CardDetails } from '@/api/generated';
import { useServices } from '@/services';

export const REVEAL_TIMEOUT_MS = 30_000;

export interface CardReveal {
  details: CardDetails | undefined;
  isPending: boolean;
  error: unknown;
  showDetails: (cardId: string) => void;
  hideDetails: () => void;
}

/** Keeps revealed details in component state until a timeout, a blur or backgrounding. */
export function useCardReveal(selectedCardId: string | undefined): CardReveal {
  const navigation = useNavigation();
  const [revealed, setRevealed] = useState<{ cardId: string; details: CardDetails }>();
  const hideDetails = useCallback(() => setRevealed(undefined), []);
  const { mutate, isPending, error } = useRevealCard((cardId, details) => {
    // iOS still reports "inactive" for a moment after its Face ID prompt has succeeded.
    if (navigation.isFocused() && AppState.currentState !== 'background') {
      setRevealed({ cardId, details });
    }
  });

  // The block starts with the request, so that it is in effect before the first frame.
  useScreenCaptureBlock(isPending || revealed !== undefined);

  useEffect(() => {
    if (!revealed) {
      return undefined;
    }
    const timeout = setTimeout(hideDetails, REVEAL_TIMEOUT_MS);
    const removeBlurListener = navigation.addListener('blur', hideDetails);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        hideDetails();
      }
    });
    return () => {
      clearTimeout(timeout);
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [revealed, navigation, hideDetails]);

  return {
    details: revealed?.cardId === selectedCardId ? revealed?.details : undefined,
    isPending,
    error,
    showDetails: mutate,
    hideDetails,
  };
}

function useScreenCaptureBlock(isEnabled: boolean): void {
  const { screenCapture } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void screenCapture.preventCapture();
    return () => void screenCapture.allowCapture();
  }, [isEnabled, screenCapture]);
}
