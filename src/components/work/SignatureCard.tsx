import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatLongDate, formatTime } from '@/utils/dates';

/** The record of a signature. Renders nothing for an unsigned contract. */
export function SignatureCard({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const { signedAt, signedName, documentSha256, employerName } = contract;
  if (!signedAt) {
    return null;
  }
  const date = formatLongDate(signedAt);
  return (
    <Surface>
      <Row>
        <IconCircle name="checkmark-done-outline" tone="success" />
        <Stack fill gap="none">
          <Typography variant="bodyStrong">
            {signedName ? t('signature.signedBy', { signedName }) : t('signature.elsewhere')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {signedName
              ? `${date}, ${formatTime(signedAt)}`
              : t('signature.recorded', { employerName, date })}
          </Typography>
        </Stack>
      </Row>
      {signedName ? (
        <Stack gap="none">
          <Typography variant="captionStrong">{t('signature.fingerprint')}</Typography>
          <Typography selectable variant="caption" color="textSecondary">
            {documentSha256}
          </Typography>
        </Stack>
      ) : null}
    </Surface>
  );
}
