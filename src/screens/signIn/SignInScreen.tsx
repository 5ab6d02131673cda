import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSignIn } from '@/api/session.api';
import { GoogleButton } from '@/components/signIn/GoogleButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FernMark, FernWatermark } from '@/components/ui/FernMark';
import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <FernWatermark size={520} right={-200} top={40} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row gap="sm">
          <FernMark size={36} />
          <Typography variant="title" color="onBrand">
            {t('common:appName')}
          </Typography>
        </Row>
        <Stack gap="xl">
          <Stack>
            <Typography role="heading" variant="display" color="onBrand">
              {t('headline')}
            </Typography>
            <Typography color="onBrandSecondary">{t('introduction')}</Typography>
          </Stack>
          <Stack>
            <ErrorNotice error={signIn.error} />
            <GoogleButton isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
            <Typography variant="caption" color="onBrandSecondary" align="center">
              {t('hint')}
            </Typography>
          </Stack>
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.brand },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xl, padding: spacing.xl },
}));
