import { useLocalSearchParams } from 'expo-router';

import { localDateSchema, type LocalDate } from '@/src/domain/schema/fields';

import { useToday } from './useNow';

/** Returns the route's `date` parameter, or today if it is absent or invalid. */
export function useRouteDate(): LocalDate {
  const { date } = useLocalSearchParams();
  const today = useToday();
  return localDateSchema.safeParse(date).data ?? today;
}
