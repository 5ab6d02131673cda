import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { IconCircle } from '@/components/ui/IconCircle';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';

/** Replaces the whole app after a rendering error, so it has no navigator and no queries. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'recovery' });
  useAnnouncement(t('title'));
  return (
    <ScreenFrame header={null} footer={<Button label={t('restart')} onPress={onRestart} />}>
      <StatusBar />
      <ScrollView contentContainerStyle={styles.content}>
        <IconCircle name="construct-outline" tone="warning" size={88} />
        <Headline title={t('title')} message={t('message')} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
