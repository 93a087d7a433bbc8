import { useState } from 'react';

import { ListCard } from '@/src/components/shared/ListCard';
import { RemedySheet } from '@/src/components/visit-records/RemedySheet';
import type { Alert } from '@/src/domain/alerts/alert';
import type { Client } from '@/src/domain/clients/client';
import { isInsideGeofence } from '@/src/domain/clients/geofence';
import type { Remedy } from '@/src/domain/visit-records/recordActions';
import {
  getAttendanceRestriction,
  getRebookRestriction,
} from '@/src/domain/visit-records/remedyRestrictions';
import type { Visit } from '@/src/domain/visits/visit';

import { MovePinListItem } from './MovePinListItem';
import { RemedyListItem } from './RemedyListItem';

interface AlertRemediesProps {
  alert: Alert;
  visit: Visit;
  client: Client;
  now: Date;
}

/** The changes to `visit` or `client` that would resolve `alert`. */
export function AlertRemedies({ alert, visit, client, now }: AlertRemediesProps) {
  const [remedy, setRemedy] = useState<Remedy | null>(null);
  const isCannotStart = alert.category === 'cannot_start';
  const isAboutStart = isCannotStart || alert.category === 'visit_missed';
  const isPinStillWrong =
    alert.cannotStartReason === 'pin_wrong' &&
    alert.position !== null &&
    !isInsideGeofence(alert.position, client);

  return (
    <>
      {alert.status !== 'resolved' && (
        <ListCard>
          {isCannotStart && <MovePinListItem alert={alert} client={client} />}
          {isAboutStart && (
            <RemedyListItem
              icon="rotate-right"
              title="Rebook for now"
              description="Adds a new visit that can be started at once"
              restriction={getRebookRestriction(visit, now)}
              onPress={() => setRemedy('rebook')}
            />
          )}
          {isAboutStart && (
            <RemedyListItem
              icon="pen-to-square"
              title="Record attendance"
              description="Enter the times once the carer has left"
              restriction={getAttendanceRestriction(visit, now)}
              onPress={() => setRemedy('recordAttendance')}
            />
          )}
          {alert.category === 'carer_overdue' && (
            <RemedyListItem
              icon="flag-checkered"
              title="Close the visit"
              description="If the carer is safe and forgot to end it"
              restriction={null}
              onPress={() => setRemedy('close')}
            />
          )}
        </ListCard>
      )}
      {alert.status === 'resolved' && isPinStillWrong && (
        <ListCard>
          <MovePinListItem alert={alert} client={client} />
        </ListCard>
      )}
      {remedy && (
        <RemedySheet
          remedy={remedy}
          visit={visit}
          cannotStartAlert={isCannotStart ? alert : undefined}
          onClose={() => setRemedy(null)}
        />
      )}
    </>
  );
}
