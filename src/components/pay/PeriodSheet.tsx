import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  formatPeriodWithYear,
  getPeriodUnit,
  isSamePeriod,
  listRecentPeriods,
  periodSchema,
  type Period,
  type PeriodUnit,
} from '@/src/domain/pay/period';
import { formatLocalDate } from '@/src/domain/time/zonedTime';
import { useToday } from '@/src/hooks/useNow';

import { ControlledDateInput } from '../form/ControlledDateInput';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { Button } from '../shared/Button';
import { ListCard } from '../shared/ListCard';
import { RadioListItem } from '../shared/RadioListItem';
import { ModalSheet } from '../shared/ModalSheet';
import type { Option } from '../shared/option';
import { SegmentedControl } from '../shared/SegmentedControl';

const RECENT_PERIOD_COUNT = 6;

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Dates' },
];

interface PeriodSheetProps {
  period: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, onSelect, onClose }: PeriodSheetProps) {
  const today = useToday();
  const [unit, setUnit] = useState(getPeriodUnit(period));
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(periodSchema),
    defaultValues: period,
  });
  const submitDates = handleSubmit((dates) => onSelect(dates));

  return (
    <ModalSheet
      title="Choose a period"
      onClose={onClose}
      footer={
        unit === 'custom' && <Button label="Show these dates" onPress={() => submitDates()} />
      }
    >
      <SegmentedControl
        aria-label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
      {unit === 'custom' ? (
        <>
          <ControlledDateInput control={control} name="startDate" label="First day" />
          <ControlledDateInput control={control} name="endDate" label="Last day" />
        </>
      ) : (
        <ListCard>
          {listRecentPeriods(unit, today, RECENT_PERIOD_COUNT).map((option, index) => (
            <RadioListItem
              key={option.startDate}
              isSelected={isSamePeriod(option, period)}
              title={
                unit === 'week'
                  ? formatPeriodWithYear(option)
                  : formatLocalDate(option.startDate, 'MMMM yyyy')
              }
              subtitle={[`This ${unit}`, `Last ${unit}`][index]}
              onPress={() => onSelect(option)}
            />
          ))}
        </ListCard>
      )}
    </ModalSheet>
  );
}
