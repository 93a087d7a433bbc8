import { compact } from 'es-toolkit/array/compact';

import { isEditable } from '../rota/visitEdits';
import type { Visit } from '../visits/visit';
import { getAttendanceRestriction, getRebookRestriction } from './remedyRestrictions';

/** A change that a manager makes in a sheet. */
export type Remedy = 'rebook' | 'recordAttendance' | 'close' | 'cancel';
export type RecordAction = Remedy | 'edit';

/** Returns what the record of `visit` offers a manager. A completed visit never changes. */
export function getRecordActions(visit: Visit, now: Date): RecordAction[] {
  const canEdit = isEditable(visit, now);
  const canRebook = getRebookRestriction(visit, now) === null;
  const isDue = now >= visit.scheduledStart;
  return compact<RecordAction | false>([
    canEdit && 'edit',
    canRebook && 'rebook',
    isDue && getAttendanceRestriction(visit, now) === null && 'recordAttendance',
    visit.status === 'in_progress' && 'close',
    (canEdit || canRebook) && 'cancel',
  ]);
}
