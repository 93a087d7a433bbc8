import { pick } from 'es-toolkit/object/pick';

import { getNextRevision } from '../schema/revision';
import type { VisitChange } from '../visits/rotaChange';
import { visitSchema, type Visit } from '../visits/visit';
import { createVisitEdit, PAUSED_FIELDS } from './visitEdits';

/** Returns whether `partner`, the visit that a `pairedVisitId` names, still takes place. */
export function isActivePartner(partner: Visit | null | undefined): partner is Visit {
  return !!partner && (partner.status !== 'cancelled' || partner.isPaused);
}

/** Returns the changes that copy `visit` for a second carer and link the two visits. */
export function pairVisit(
  visit: Visit,
  secondFields: Partial<Visit> & Pick<Visit, 'id' | 'carerId'>,
  managerId: string,
): VisitChange[] {
  const secondVisit = visitSchema.parse({
    ...pick(visit, ['clientId', 'scheduledStart', 'scheduledEnd', 'dayStart', 'dayEnd', 'tasks']),
    ...(visit.isPaused && PAUSED_FIELDS),
    ...getNextRevision(undefined, managerId),
    ...secondFields,
    // The second carer of a series may already be covering one of its visits.
    carerId: secondFields.carerId === visit.carerId ? null : secondFields.carerId,
    pairedVisitId: visit.id,
  });
  return [
    createVisitEdit(visit, { pairedVisitId: secondVisit.id }, managerId),
    { before: null, after: secondVisit },
  ];
}
