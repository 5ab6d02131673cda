import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from '@/api/generated';
import { usePayoutTerms } from '@/api/withdrawals.api';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';
import { formatRoundCents } from '@/utils/money';

import { DestinationRow, VerificationChip } from './DestinationRow';
import { describeTerms, findAdvantages } from './payoutTerms';

interface DestinationComparisonProps {
  destinations: Destination[];
  /** The amount for which the fees are compared. */
  amountCents: number;
  onSelect: (destination: Destination) => void;
}

/** Lists destinations with their fee and arrival date, and marks the cheapest and the fastest. */
export function DestinationComparison({
  destinations,
  amountCents,
  onSelect,
}: DestinationComparisonProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const { data: terms } = usePayoutTerms();
  const comparedCents = Math.max(amountCents, terms?.minimumCents ?? 0);
  const methods = (terms?.methods ?? []).filter((method) =>
    destinations.some(({ type }) => type === method.type),
  );

  function renderDestination(destination: Destination): ReactNode {
    const method = methods.find(({ type }) => type === destination.type);
    const advantages = method ? findAdvantages(method, methods, comparedCents) : [];
    return (
      <DestinationRow
        key={destination.id}
        hasChevron
        destination={destination}
        onPress={() => onSelect(destination)}
      >
        {method && (
          <Typography variant="caption" color="textSecondary">
            {describeTerms(method)}
          </Typography>
        )}
        {(advantages.length > 0 || !destination.verified) && (
          <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
            {!destination.verified && <VerificationChip destination={destination} />}
            {advantages.map((advantage) => (
              <StatusChip
                key={advantage}
                tone={advantage === 'cheapest' ? 'success' : 'info'}
                label={t(`terms.${advantage}`)}
              />
            ))}
          </Row>
        )}
      </DestinationRow>
    );
  }

  return (
    <>
      <RowGroup>{destinations.map(renderDestination)}</RowGroup>
      {methods.length > 1 && (
        <Typography variant="caption" color="textSecondary">
          {t('terms.comparison', { amount: formatRoundCents(comparedCents) })}
        </Typography>
      )}
    </>
  );
}
