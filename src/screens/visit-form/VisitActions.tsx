import { router } from 'expo-router';
import { useState } from 'react';

import { CancelVisitSheet } from '@/src/components/rota/CancelVisitSheet';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { isActivePartner } from '@/src/domain/rota/pairVisits';
import { formatTimeRange } from '@/src/domain/time/format';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useTimeZone } from '@/src/hooks/useProfile';

import { SecondCarerSheet } from './SecondCarerSheet';

interface VisitActionsProps {
  visit: Visit;
  /** The second visit is a copy of the saved one, so unsaved changes disable adding it. */
  hasUnsavedChanges: boolean;
}

export function VisitActions({ visit, hasUnsavedChanges }: VisitActionsProps) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const partner = useLiveDocument(VISITS, visit.pairedVisitId).data;
  const [openSheet, setOpenSheet] = useState<'secondCarer' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const pairIcon = <IconCircle icon="user-group" tone="teal" size="medium" />;

  return (
    <>
      <ListCard>
        {isActivePartner(partner) ? (
          <ListItem
            leading={pairIcon}
            title={
              partner.carerId
                ? `Also with ${getStaffName(partner.carerId)}`
                : 'Second carer still needed'
            }
            subtitle={`${formatTimeRange(partner.scheduledStart, partner.scheduledEnd, timeZone)} · Edit their visit separately`}
            onPress={() => router.push(`/planning/visits/${partner.id}`)}
          />
        ) : (
          <ListItem
            leading={pairIcon}
            title="Add a second carer"
            subtitle={
              hasUnsavedChanges ? 'Save your changes first' : 'For care that needs two people'
            }
            onPress={hasUnsavedChanges ? undefined : () => setOpenSheet('secondCarer')}
          />
        )}
        <ListItem
          leading={<IconCircle icon="calendar-xmark" tone="danger" size="medium" />}
          title="Cancel this visit"
          titleTone="danger"
          onPress={() => setOpenSheet('cancel')}
        />
      </ListCard>
      {openSheet === 'secondCarer' && <SecondCarerSheet visit={visit} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelVisitSheet visit={visit} onClose={closeSheet} />}
    </>
  );
}
