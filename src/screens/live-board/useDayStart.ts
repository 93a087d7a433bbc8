import { useMemo } from 'react';

import { getDayRange } from '@/src/domain/time/zonedTime';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

/** Returns the last midnight in the organisation's time zone. */
export function useDayStart(): Date {
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(() => getDayRange(today, timeZone).start, [timeZone, today]);
}
