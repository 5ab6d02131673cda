import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PayslipDetail, PayslipLine, PayslipLineKind } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatCents } from '@/utils/money';

const LINE_ICONS: Record<PayslipLineKind, IconName> = {
  salary: 'briefcase-outline',
  allowance: 'add-circle-outline',
  one_off_allowance: 'gift-outline',
  milestone: 'flag-outline',
  adjustment: 'swap-vertical-outline',
  unpaid_leave: 'sunny-outline',
  revoked_leave: 'arrow-undo-outline',
  expense: 'receipt-outline',
  carried_forward: 'arrow-redo-outline',
};

export function PayslipLines({ payslip }: { payslip: PayslipDetail }): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <RowGroup>
      {payslip.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <DetailRow label={t('payslip.netPay')} value={formatCents(payslip.netCents)} />
    </RowGroup>
  );
}

function LineRow({ line }: { line: PayslipLine }): ReactNode {
  const { kind, description, detail, conversionText, usdCents } = line;
  const amount = formatCents(usdCents);
  const label = [`${description}: ${amount}`, detail, conversionText].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label}>
      <ListRow
        icon={LINE_ICONS[kind]}
        iconTone={usdCents < 0 ? 'warning' : undefined}
        title={description}
        subtitle={detail}
        trailing={<Typography variant="bodyStrong">{amount}</Typography>}
      >
        {conversionText ? (
          <Typography variant="caption" color="textSecondary">
            {conversionText}
          </Typography>
        ) : null}
      </ListRow>
    </View>
  );
}
