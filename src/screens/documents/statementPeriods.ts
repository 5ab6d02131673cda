import moment from 'moment';

import type { GetStatementParams } from '@/api/generated';
import { toCalendarDate } from '@/utils/dates';

/** Each preset spans whole calendar units, counted back from the current one. */
const PRESETS = {
  thisMonth: { unit: 'month', startOffset: 0, endOffset: 0 },
  lastMonth: { unit: 'month', startOffset: 1, endOffset: 1 },
  lastThreeMonths: { unit: 'month', startOffset: 3, endOffset: 1 },
  thisYear: { unit: 'year', startOffset: 0, endOffset: 0 },
  lastYear: { unit: 'year', startOffset: 1, endOffset: 1 },
} as const;

export type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export function getPresetPeriod(name: PresetName, today: string): GetStatementParams {
  const { unit, startOffset, endOffset } = PRESETS[name];
  const end = moment(today).subtract(endOffset, unit).endOf(unit);
  return {
    startDate: toCalendarDate(moment(today).subtract(startOffset, unit).startOf(unit)),
    endDate: toCalendarDate(moment.min(end, moment(today))),
  };
}
