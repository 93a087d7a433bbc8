import { compact } from 'es-toolkit/array/compact';

import { CANNOT_START_REASON_LABELS, type Alert } from './alert';
import { OVERDUE_THRESHOLD_MINUTES } from './serverAlert';

/** Returns what happened, for a manager. It is empty if the category is all that is known. */
export function describeAlert({
  category,
  carerId,
  cannotStartReason,
  description,
}: Alert): string {
  if (category === 'visit_missed') {
    return carerId
      ? 'The visit was not started by its end time.'
      : 'Nobody was assigned to the visit by its end time.';
  }
  if (category === 'carer_overdue') {
    return `The visit had not ended ${OVERDUE_THRESHOLD_MINUTES} minutes beyond its planned length.`;
  }
  const reason = cannotStartReason && `${CANNOT_START_REASON_LABELS[cannotStartReason]}.`;
  return compact([reason, description]).join(' ');
}
