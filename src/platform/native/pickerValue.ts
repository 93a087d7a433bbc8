/**
 * Converts between wall-clock strings and the Dates, in the device's time zone, that the native
 * pickers use. Their `timeZoneName` prop is avoided: with `minimumDate` it can crash iOS.
 */
import { endOfDay, format, parse } from 'date-fns';

import type { DateTimePickerProps } from '../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

interface PickerDates {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

const PATTERNS: Record<PickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function parsePickerValue(value: string, mode: PickerMode): Date {
  // A time is placed on a day without a clock change, so that every wall-clock time exists.
  const referenceDate = new Date(2024, 0, 15);
  return parse(value, PATTERNS[mode], referenceDate);
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return format(date, PATTERNS[mode]);
}

/** Returns the native picker's Date props. The limits are inclusive and apply only in `date` mode. */
export function toPickerDates({
  mode,
  value,
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>): PickerDates {
  const isDateMode = mode === 'date';
  return {
    value: parsePickerValue(value, mode),
    minimumDate: isDateMode && minimumDate ? parsePickerValue(minimumDate, mode) : undefined,
    maximumDate:
      isDateMode && maximumDate ? endOfDay(parsePickerValue(maximumDate, mode)) : undefined,
  };
}
