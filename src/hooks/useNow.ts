import { useEffect, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import type { LocalDate } from '@/src/domain/schema/fields';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { useTimeZone } from './useProfile';

/** Returns the device time. It updates at each multiple of `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 15_000): Date {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => {
      setNow(clock.getNow());
    };
    const timer = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs, now]);

  return now;
}

/** Returns today's date in the organisation's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(60_000), useTimeZone());
}
