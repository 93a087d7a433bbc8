import { ChoiceChips } from '@/src/components/form/ChoiceChips';
import { WEEKDAY_OPTIONS } from '@/src/domain/rota/formatSeries';

const ALL_WEEKDAYS = WEEKDAY_OPTIONS.map((option) => option.value);
/** The value of the chip that selects or clears every weekday. */
const EVERY_DAY = 0;

interface WeekdayInputProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
}

export function WeekdayInput({ value, onChange, error }: WeekdayInputProps) {
  const isEveryDay = value.length === ALL_WEEKDAYS.length;

  function changeSelection(selection: number[]): void {
    const isEveryDayToggled = selection.includes(EVERY_DAY) !== isEveryDay;
    if (isEveryDayToggled) onChange(isEveryDay ? [] : ALL_WEEKDAYS);
    else onChange(selection.filter((weekday) => weekday !== EVERY_DAY));
  }

  return (
    <ChoiceChips
      isMultiple
      isGrid
      label="Days"
      options={[...WEEKDAY_OPTIONS, { value: EVERY_DAY, label: 'Every day' }]}
      value={isEveryDay ? [...value, EVERY_DAY] : value}
      onChange={changeSelection}
      error={error}
    />
  );
}
