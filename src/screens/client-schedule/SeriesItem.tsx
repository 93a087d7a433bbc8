import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';

import { Chip } from '@/src/components/shared/Chip';
import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { formatRecurrence } from '@/src/domain/rota/formatSeries';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import type { VisitSeries } from '@/src/domain/rota/visitSeries';
import { useSession } from '@/src/context/SessionContext';
import { preventLineBreaks } from '@/src/domain/text/format';
import { formatShortDay } from '@/src/domain/time/format';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildNextSeriesVisitQuery } from '@/src/services/firestore/queries/rota';

/** Opens the series for editing from its next regular visit, if it has one. */
export function SeriesItem({ series }: { series: VisitSeries }) {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const today = useToday();
  const getStaffName = useGetStaffName();
  const nextVisit = useLiveQuery(buildNextSeriesVisitQuery(database, series)).data?.[0];
  const details = compact([
    series.carerId && getStaffName(series.carerId),
    series.startDate > today && `from ${preventLineBreaks(formatShortDay(series.startDate))}`,
    series.endDate && `until ${preventLineBreaks(formatShortDay(series.endDate))}`,
  ]);

  return (
    <VisitListItem
      visit={getPlannedSchedule(series.startDate, series, timeZone)}
      title={formatRecurrence(series)}
      subtitle={details.join(' · ')}
      trailing={series.carerId === null && <Chip tone="warning" label="No carer" />}
      onPress={
        nextVisit &&
        (() =>
          router.push({
            pathname: `/planning/visits/${nextVisit.id}`,
            params: { scope: 'following' },
          }))
      }
    />
  );
}
