import { useController, useWatch } from 'react-hook-form';

import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { getOccurrenceDates, getSeriesVisitId } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import { addLocalDays } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { useTimeZone } from '@/src/hooks/useProfile';

import { ClashWarnings } from './ClashWarnings';
import type { VisitForm } from './useVisitForm';

/** The carer, and their clashes on the visit's day or on each day of its first week or fortnight. */
export function CarerField({ form: { control }, visit }: { form: VisitForm; visit?: Visit }) {
  const timeZone = useTimeZone();
  const { field } = useController({ control, name: 'carerId' });
  const carerId = field.value;
  const [clientId, startDate, startTime, endTime, recurrence] = useWatch({
    control,
    name: ['clientId', 'date', 'startTime', 'endTime', 'recurrence'],
  });

  function getCheckedDates(): LocalDate[] {
    if (!startTime || !endTime || startTime === endTime) return [];
    if (!recurrence) return [startDate];
    const lastDate = addLocalDays(startDate, recurrence.intervalWeeks * 7 - 1);
    return getOccurrenceDates({ ...recurrence, startDate }, startDate, lastDate);
  }

  /** Returns the id of the stored visit that the plan replaces on `date`, which is no clash. */
  function getReplacedVisitId(date: LocalDate): string {
    if (recurrence && visit?.seriesId) return getSeriesVisitId(visit.seriesId, date);
    return visit?.id ?? '';
  }

  return (
    <>
      <CarerSelectInput
        placeholder="No carer yet"
        value={carerId}
        excludedStaffId={visit?.pairedCarerId}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
      {carerId !== null &&
        getCheckedDates().map((date) => (
          <ClashWarnings
            key={date}
            carerId={carerId}
            hasDayLabel={recurrence !== null}
            visit={{
              id: getReplacedVisitId(date),
              clientId,
              ...getPlannedSchedule(date, { startTime, endTime }, timeZone),
            }}
          />
        ))}
    </>
  );
}
