import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { setMonth } from 'date-fns/setMonth';
import { useState } from 'react';

import { Row } from '@/src/design-system/layout';
import type { DateTimePickerProps } from '@/src/platform/dateTimePicker';

import { PickerWheel } from './PickerWheel';
import { SystemDialog } from './SystemDialog';

/** A day with no daylight-saving change, on which every wall-clock time exists. */
const REFERENCE_DATE = new Date(2001, 0, 1);

/** Stands in for the phone's date and time wheels in a browser. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return props.mode === 'date' ? <DatePicker {...props} /> : <TimePicker {...props} />;
}

function getRangeError(date: Date, earliestDate: Date, latestDate: Date): string | null {
  if (date < earliestDate) return `Choose ${format(earliestDate, 'd MMMM yyyy')} or later`;
  if (date > latestDate) return `Choose ${format(latestDate, 'd MMMM yyyy')} or earlier`;
  return null;
}

function DatePicker({
  title,
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2099-12-31',
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [date, setDate] = useState(parseISO(value));
  const earliestDate = parseISO(minimumDate);
  const latestDate = parseISO(maximumDate);
  const rangeError = getRangeError(date, earliestDate, latestDate);

  return (
    <SystemDialog
      title={title}
      subtitle={rangeError ?? format(date, 'EEEE d MMMM yyyy')}
      confirmLabel="Done"
      isConfirmDisabled={rangeError !== null}
      onConfirm={() => onConfirm(format(date, 'yyyy-MM-dd'))}
      onCancel={onCancel}
    >
      <Row gap="sm">
        <PickerWheel
          label="Day"
          minimum={1}
          maximum={getDaysInMonth(date)}
          value={date.getDate()}
          onChange={(day) =>
            setDate((current) => set(current, { date: Math.min(day, getDaysInMonth(current)) }))
          }
        />
        <PickerWheel
          label="Month"
          minimum={0}
          maximum={11}
          value={date.getMonth()}
          formatValue={(month) => format(setMonth(REFERENCE_DATE, month), 'MMM')}
          onChange={(month) => setDate((current) => setMonth(current, month))}
        />
        <PickerWheel
          label="Year"
          minimum={earliestDate.getFullYear()}
          maximum={latestDate.getFullYear()}
          value={date.getFullYear()}
          onChange={(year) => setDate((current) => addYears(current, year - current.getFullYear()))}
        />
      </Row>
    </SystemDialog>
  );
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function TimePicker({ title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [time, setTime] = useState(parse(value, 'HH:mm', REFERENCE_DATE));
  const timeText = format(time, 'HH:mm');

  return (
    <SystemDialog
      title={title}
      subtitle={timeText}
      confirmLabel="Done"
      onConfirm={() => onConfirm(timeText)}
      onCancel={onCancel}
    >
      <Row gap="sm">
        <PickerWheel
          label="Hour"
          minimum={0}
          maximum={23}
          value={time.getHours()}
          formatValue={formatTwoDigits}
          onChange={(hours) => setTime((current) => set(current, { hours }))}
        />
        <PickerWheel
          label="Minute"
          minimum={0}
          maximum={59}
          value={time.getMinutes()}
          formatValue={formatTwoDigits}
          onChange={(minutes) => setTime((current) => set(current, { minutes }))}
        />
      </Row>
    </SystemDialog>
  );
}
