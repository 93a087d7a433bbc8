/**
 * A modal picker that is open while it is mounted. Values are wall-clock strings, `YYYY-MM-DD` or
 * `HH:mm` according to `mode`, so the device's time zone has no effect.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
