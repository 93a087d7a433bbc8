import { useLocalSearchParams } from 'expo-router';

import { getWeekPeriod, periodSchema, type Period } from '@/src/domain/pay/period';
import { useToday } from '@/src/hooks/useNow';

/** Returns the route's `startDate` and `endDate`, or this week if they are absent or invalid. */
export function useRoutePeriod(): Period {
  const params = useLocalSearchParams();
  const today = useToday();
  return periodSchema.safeParse(params).data ?? getWeekPeriod(today);
}
