import { lowerFirst } from 'es-toolkit/string/lowerFirst';

import { CLASH_APPEARANCES } from '@/src/components/rota/clashAppearance';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { findClashes, type PlannedVisit } from '@/src/domain/rota/clashes';
import { formatClash } from '@/src/domain/rota/formatRota';
import { getFirstName } from '@/src/domain/text/format';
import { formatShortDay } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { useCarerDay } from '@/src/hooks/useCarerDay';
import { useClientsById } from '@/src/hooks/useClientsById';
import { useTimeZone } from '@/src/hooks/useProfile';

interface ClashWarningsProps {
  /** Its `clientId` is blank until a client is chosen. */
  visit: PlannedVisit;
  carerId: string;
  /** Names the day in each warning, for a recurring visit. */
  hasDayLabel?: boolean;
}

/** Warns of the clashes that the rota would show. They do not prevent saving. */
export function ClashWarnings({ visit, carerId, hasDayLabel = false }: ClashWarningsProps) {
  const timeZone = useTimeZone();
  const date = toLocalDate(visit.scheduledStart, timeZone);
  const { rotaDay, carerDay } = useCarerDay(carerId, date);
  const ownClient = useClientsById(visit.clientId ? [visit.clientId] : []).data;
  if (!rotaDay || !carerDay) return null;

  const clientsById = { ...rotaDay.clientsById, ...ownClient };
  const firstName = getFirstName(carerDay.staff.displayName);
  const subject = hasDayLabel ? `On ${formatShortDay(date)}, ${firstName}` : firstName;

  return findClashes(visit, carerDay, clientsById).map((clash, index) => {
    const description = lowerFirst(formatClash(clash, clientsById, timeZone));
    return (
      <InlineMessage
        key={index}
        tone="warning"
        icon={CLASH_APPEARANCES[clash.kind].icon}
        message={
          clash.kind === 'travel' ? `${subject} ${description}` : `${subject} is ${description}`
        }
      />
    );
  });
}
