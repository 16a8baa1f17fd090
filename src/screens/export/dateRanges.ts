import type {CountExportRowsApiArg} from '../../services/generatedApi';
import {addDays} from '../../utils/dates';

export const PRESETS = ['thisMonth', 'lastMonth', 'all', 'custom'] as const;

export type Preset = (typeof PRESETS)[number];
export type DateRange = CountExportRowsApiArg;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** `custom` starts from this month's dates. */
export function getPresetRange(preset: Preset, today: string): DateRange {
  if (preset === 'all') return {};
  const toDate = preset === 'lastMonth' ? addDays(getMonthStart(today), -1) : today;
  return {fromDate: getMonthStart(toDate), toDate};
}

export function getFileName({fromDate, toDate}: DateRange, today: string): string {
  return fromDate ? `kabidhi-${fromDate}-to-${toDate}.csv` : `kabidhi-all-${today}.csv`;
}
