import type { ReactNode } from 'react';

import { FeatureCard } from '@/components/ui/FeatureCard';
import { FernWatermark } from '@/components/ui/FernMark';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { formatCents } from '@/utils/money';

interface AmountCardProps {
  label: string;
  amountCents: number;
  caption: string;
  /** Shown beside the caption. */
  children?: ReactNode;
}

export function AmountCard({ label, amountCents, caption, children }: AmountCardProps): ReactNode {
  return (
    <FeatureCard accessible gap="xs">
      <FernWatermark size={170} right={-24} top={-6} />
      <Typography variant="caption" color="onBrandSecondary">
        {label}
      </Typography>
      <Typography variant="amountLarge" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(amountCents)}
      </Typography>
      <Row justify="space-between">
        <Typography variant="caption" color="onBrandSecondary">
          {caption}
        </Typography>
        {children}
      </Row>
    </FeatureCard>
  );
}
