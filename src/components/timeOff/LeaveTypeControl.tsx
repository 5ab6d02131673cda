import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeOffLeaveType } from '@/api/generated';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface LeaveTypeControlProps {
  value: TimeOffLeaveType;
  onChange: (value: TimeOffLeaveType) => void;
}

export function LeaveTypeControl(props: LeaveTypeControlProps): ReactNode {
  const { t } = useTranslation('timeOff');
  const options = Object.values(TimeOffLeaveType).map((value) => ({
    value,
    label: t(`types.${value}`),
  }));
  return <SegmentedControl {...props} label={t('form.leaveType')} options={options} />;
}
