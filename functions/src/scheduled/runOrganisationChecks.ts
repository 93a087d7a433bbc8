import type { OrgContext } from '../shared/context';
import { refreshExpiredAccess } from '../visits/clientAccess';
import { markLateAndMissedVisits } from './markLateAndMissedVisits';
import { raiseOverdueAlerts } from './raiseOverdueAlerts';
import { runIndependently } from './runIndependently';
import { sendSosReminders } from './sendSosReminders';

const CHECKS = [
  { id: 'sendSosReminders', runCheck: sendSosReminders },
  { id: 'markLateAndMissedVisits', runCheck: markLateAndMissedVisits },
  { id: 'raiseOverdueAlerts', runCheck: raiseOverdueAlerts },
  { id: 'refreshExpiredAccess', runCheck: refreshExpiredAccess },
];

/** Runs one organisation's checks at `context.now`. Running them again changes nothing. */
export function runOrganisationChecks(context: OrgContext): Promise<void> {
  return runIndependently(CHECKS, ({ runCheck }) => runCheck(context));
}
