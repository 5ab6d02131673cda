import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before the back button, a swipe or Android's back leaves a screen with unsaved input. */
export function DiscardPrompt({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={blockedAction !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
