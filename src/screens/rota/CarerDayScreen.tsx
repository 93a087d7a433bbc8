import { router, useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { RecordLoader } from '@/src/components/data/RecordLoader';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { ListCard } from '@/src/components/shared/ListCard';
import { Screen } from '@/src/components/shared/Screen';
import { findAbsence, type CarerDay, type RotaDay } from '@/src/domain/rota/rotaDay';
import { STAFF } from '@/src/domain/staff/staff';
import { formatCount, getFirstName } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { useCarerDay } from '@/src/hooks/useCarerDay';
import { useToday } from '@/src/hooks/useNow';
import { useRouteDate } from '@/src/hooks/useRouteDate';

import { AbsenceNotice } from './AbsenceNotice';
import { AbsenceSheet } from './AbsenceSheet';
import { CarerDaySummary } from './CarerDaySummary';
import { CarerVisitItem } from './CarerVisitItem';

export function CarerDayScreen() {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  const date = useRouteDate();
  const { rotaDay, carerDay, hasClients, queries } = useCarerDay(staffId, date);
  if (rotaDay && carerDay) {
    return (
      <CarerDayLayout carerDay={carerDay} rotaDay={rotaDay}>
        {hasClients ? (
          <CarerDayVisits carerDay={carerDay} rotaDay={rotaDay} />
        ) : (
          <QueryPlaceholder queries={queries} />
        )}
      </CarerDayLayout>
    );
  }

  return (
    <RecordLoader collection={STAFF} id={staffId} title="Rota">
      {(staff) => (
        <Screen title={staff.displayName} subtitle={formatLongDay(date)}>
          <QueryPlaceholder queries={queries} />
        </Screen>
      )}
    </RecordLoader>
  );
}

interface CarerDayProps {
  carerDay: CarerDay;
  rotaDay: RotaDay;
}

function CarerDayVisits({ carerDay, rotaDay }: CarerDayProps) {
  return (
    <>
      <CarerDaySummary carerDay={carerDay} rotaDay={rotaDay} />
      <ListCard>
        {carerDay.dayVisits.map((visit) => (
          <CarerVisitItem
            key={visit.id}
            visit={visit}
            clashes={carerDay.clashesByVisitId.get(visit.id)}
            clientsById={rotaDay.clientsById}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Stays mounted while the client of a new visit loads, so an open sheet keeps its values. */
function CarerDayLayout({ carerDay, rotaDay, children }: PropsWithChildren<CarerDayProps>) {
  const { staff, dayVisits } = carerDay;
  const { date, uncoveredVisits } = rotaDay;
  const today = useToday();
  const [isAbsenceSheetOpen, setIsAbsenceSheetOpen] = useState(false);
  const canPlan = staff.active && date >= today;
  const absence = findAbsence(carerDay);
  const params = { date, carerId: staff.id };

  const openCover = () => router.push({ pathname: '/planning/cover', params });
  const openVisitForm = () => router.push({ pathname: '/planning/visits/new', params });

  function handleAbsenceMarked(): void {
    setIsAbsenceSheetOpen(false);
    if (dayVisits.length > 0) openCover();
  }

  const coverButton = uncoveredVisits.length > 0 && (
    <Button
      label={`Find cover for ${formatCount(uncoveredVisits.length, 'visit')}`}
      onPress={openCover}
    />
  );
  const absenceButton = canPlan && !absence && (
    <Button
      variant="secondary"
      icon="user-clock"
      label="Mark absent"
      onPress={() => setIsAbsenceSheetOpen(true)}
    />
  );

  return (
    <Screen
      title={staff.displayName}
      subtitle={formatLongDay(date)}
      headerActions={
        canPlan && (
          <IconButton variant="primary" icon="plus" label="Plan a visit" onPress={openVisitForm} />
        )
      }
      footer={
        (coverButton || absenceButton) && (
          <>
            {coverButton}
            {absenceButton}
          </>
        )
      }
    >
      {absence && <AbsenceNotice absence={absence} />}
      {children}
      {dayVisits.length === 0 && (
        <EmptyState
          icon="calendar-day"
          title="No visits"
          message={`${getFirstName(staff.displayName)} has nothing planned on this day.`}
          action={
            canPlan && !absence ? { label: 'Add a visit', onPress: openVisitForm } : undefined
          }
        />
      )}
      {isAbsenceSheetOpen && (
        <AbsenceSheet
          staff={staff}
          date={date}
          onMarked={handleAbsenceMarked}
          onClose={() => setIsAbsenceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
