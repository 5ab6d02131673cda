import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorReason, hasErrorCode, UNREACHABLE_CODE } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Typography } from './Typography';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Shows why a read failed. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = getErrorReason(error);
  useAnnouncement(reason);
  return (
    <Stack style={styles.card}>
      <Stack accessible role="alert" gap="xs">
        <Row gap="sm">
          <Icon name="alert-circle-outline" color="danger" />
          <Typography variant="bodyStrong" color="danger">
            {reason}
          </Typography>
        </Row>
        {hasErrorCode(error, UNREACHABLE_CODE) && (
          <Typography variant="caption" color="danger">
            {t('errors.checkConnection')}
          </Typography>
        )}
      </Stack>
      <Button variant="secondary" label={t('tryAgain')} isLoading={isRetrying} onPress={onRetry} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.dangerBackground },
}));
