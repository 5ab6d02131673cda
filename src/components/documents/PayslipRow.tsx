import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Payslip } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { formatCents } from '@/utils/money';

import { PayslipStatusChip } from './PayslipStatusChip';

export function PayslipRow({ payslip }: { payslip: Payslip }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      title={payslip.title}
      subtitle={payslip.employerName}
      trailing={
        <>
          <Typography variant="bodyStrong">{formatCents(payslip.netCents)}</Typography>
          <PayslipStatusChip payslip={payslip} />
        </>
      }
      onPress={() => navigation.navigate('Payslip', { payslipId: payslip.id })}
    />
  );
}
