import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';
import { formatCents } from '@/utils/money';

interface PaySplitPreviewProps {
  payCents: number;
  sentCents: number;
}

export function PaySplitPreview({ payCents, sentCents }: PaySplitPreviewProps): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  return (
    <RowGroup>
      <Stack style={{ padding: spacing.lg }}>
        <Typography variant="bodyStrong">
          {t('preview.title', { amount: formatCents(payCents) })}
        </Typography>
        <ProgressBar label={t('preview.share')} progress={sentCents / payCents} />
      </Stack>
      <DetailRow label={t('preview.sent')} value={formatCents(sentCents)} />
      <DetailRow label={t('preview.kept')} value={formatCents(payCents - sentCents)} />
    </RowGroup>
  );
}
