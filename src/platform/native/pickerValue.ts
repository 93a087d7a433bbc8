/**
 * Converts between wall-clock strings and the Dates, in the device's time zone, that the native
 * pickers use. Their `timeZoneName` prop is avoided: with `minimumDate` it can crash iOS.
 */
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const PATTERNS: Record<PickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function parsePickerValue(value: string, mode: PickerMode): Date {
  // A time is placed on a day without a clock change, so that every wall-clock time exists.
  return parseISO(mode === 'date' ? value : `2024-01-15T${value}`);
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return lightFormat(date, PATTERNS[mode]);
}

/**
 * Returns the native picker's Date props. The limits are inclusive and apply only in `date` mode.
 * `value` is clamped to them, because iOS shows the nearest allowed date without reporting a change.
 */
export function toPickerDates(
  props: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>,
): PickerDates {
  const value = parsePickerValue(props.value, props.mode);
  if (props.mode === 'time') return { value };

  const minimumDate = props.minimumDate ? parsePickerValue(props.minimumDate, 'date') : undefined;
  const maximumDate = props.maximumDate
    ? endOfDay(parsePickerValue(props.maximumDate, 'date'))
    : undefined;
  const limits = { minimumDate, maximumDate };
  if (minimumDate && value < minimumDate) return { ...limits, value: minimumDate };
  if (maximumDate && value > maximumDate) return { ...limits, value: maximumDate };
  return { ...limits, value };
}
