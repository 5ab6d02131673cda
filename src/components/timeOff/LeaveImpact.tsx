import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FigureProps } from '@/components/ui/Figure';
import {
  type LeaveContext,
  listBalanceChanges,
  type TimeOffFormValues,
} from '@/screens/timeOff/timeOffRules';
import { countLeaveDays } from '@/screens/timeOff/workingDays';

import { FigureStrip } from './FigureStrip';
import { formatDays } from './timeOffAppearance';

interface LeaveImpactProps {
  values: TimeOffFormValues;
  context: LeaveContext;
}

/** The working days of a request, and the balance that it would leave in each year. */
export function LeaveImpact({ values, context }: LeaveImpactProps): ReactNode {
  const { t } = useTranslation('timeOff');
  const dayFigure = { label: t('form.workingDays'), value: formatDays(countLeaveDays(values)) };
  const balanceFigures = listBalanceChanges(values, context).map<FigureProps>((change) => {
    const label = t('form.leftAfterwards', { year: change.year });
    const remainingDays = change.availableDays - change.requestedDays;
    return remainingDays < 0
      ? { label, value: t('form.short', { days: formatDays(-remainingDays) }), color: 'danger' }
      : { label, value: formatDays(remainingDays) };
  });
  return <FigureStrip figures={[dayFigure, ...balanceFigures]} />;
}
