import type { ReactNode } from 'react';

import type { Transaction } from '@/api/generated';
import { Typography } from '@/components/ui/Typography';
import type { TextVariant } from '@/theme/typography';
import { formatCents, formatSignedCents } from '@/utils/money';

import { isVoided } from './transactionAppearance';

interface TransactionAmountProps {
  transaction: Transaction;
  variant: TextVariant;
}

export function TransactionAmount({ transaction, variant }: TransactionAmountProps): ReactNode {
  const { amountCents } = transaction;
  if (isVoided(transaction)) {
    return (
      <Typography
        variant={variant}
        color="textSecondary"
        style={{ textDecorationLine: 'line-through' }}
      >
        {formatCents(Math.abs(amountCents))}
      </Typography>
    );
  }
  return (
    <Typography
      variant={variant}
      color={amountCents > 0 ? 'success' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatSignedCents(amountCents)}
    </Typography>
  );
}
