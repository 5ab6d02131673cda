import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payslip } from '@/api/generated';
import { StatusChip } from '@/components/ui/StatusChip';

export function PayslipStatusChip({ payslip }: { payslip: Payslip }): ReactNode {
  const { t } = useTranslation('documents');
  if (payslip.paidAt) {
    return <StatusChip tone="success" label={t('payslip.statuses.paid')} />;
  }
  return payslip.netCents > 0 ? (
    <StatusChip tone="info" label={t('payslip.statuses.arriving')} />
  ) : (
    <StatusChip tone="neutral" label={t('payslip.statuses.nothingDue')} />
  );
}
