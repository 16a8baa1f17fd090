import type {DatePickerProps} from '../types';

// The pickers work in the phone's time zone, so these conversions never pass through UTC.

function toLocalDate(calendarDate: string, time: string): Date {
  return new Date(`${calendarDate}T${time}`);
}

export function toCalendarDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

export function toPickerDates({value, minimumDate, maximumDate}: DatePickerProps) {
  return {
    value: toLocalDate(clampDate(value, minimumDate, maximumDate), '12:00:00'),
    minimumDate: minimumDate ? toLocalDate(minimumDate, '00:00:00') : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, '23:59:59') : undefined,
  };
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}
