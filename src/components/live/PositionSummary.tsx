import { compact } from 'es-toolkit/array/compact';

import type { Client } from '@/src/domain/clients/client';
import type { Position } from '@/src/domain/geo/positionFix';
import { formatLocation, formatPhoneStatus } from '@/src/domain/live-board/formatPosition';
import { useTimeZone } from '@/src/hooks/useProfile';

import { InlineMessage } from '../shared/InlineMessage';

interface PositionSummaryProps {
  position: Position | null;
  batteryPercent: number | null;
  /** The client whose address describes `position`. */
  client: Client | undefined;
  now: Date;
}

export function PositionSummary({ position, batteryPercent, client, now }: PositionSummaryProps) {
  const timeZone = useTimeZone();
  const lines = compact([
    position && formatLocation(position, client),
    formatPhoneStatus(position, batteryPercent, now, timeZone),
  ]);
  return <InlineMessage icon="location-dot" message={lines.join('\n')} />;
}
