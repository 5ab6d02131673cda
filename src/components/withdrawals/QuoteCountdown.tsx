import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';

const WARNING_SECONDS = 10;

interface QuoteCountdownProps {
  remainingSeconds: number;
  totalSeconds: number;
  onRequote: () => void;
}

export function QuoteCountdown({
  remainingSeconds,
  totalSeconds,
  onRequote,
}: QuoteCountdownProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  if (remainingSeconds === 0) {
    return (
      <Surface>
        <Row gap="sm">
          <Icon name="time-outline" color="warning" />
          <Typography color="warning" style={{ flex: 1 }}>
            {t('review.rateExpired')}
          </Typography>
          <LinkButton label={t('review.requote')} onPress={onRequote} />
        </Row>
      </Surface>
    );
  }
  return (
    <Surface gap="sm">
      <Row gap="sm">
        <Icon name="lock-closed-outline" size={18} />
        <Typography style={{ flex: 1 }}>{t('review.rateHeld')}</Typography>
        <Typography variant="bodyStrong" style={{ fontVariant: ['tabular-nums'] }}>
          {t('review.seconds', { seconds: remainingSeconds })}
        </Typography>
      </Row>
      <ProgressBar
        label={t('review.rateHeld')}
        progress={remainingSeconds / totalSeconds}
        color={remainingSeconds <= WARNING_SECONDS ? 'highlight' : 'progressFill'}
      />
    </Surface>
  );
}
