import { getDefaultFormValues } from '@/src/domain/availability/availabilityForm';
import { useToday } from '@/src/hooks/useNow';
import { useRouteDate } from '@/src/hooks/useRouteDate';

import { AvailabilityForm } from './AvailabilityForm';

export function NewAvailabilityScreen() {
  const today = useToday();
  const date = useRouteDate();
  return <AvailabilityForm defaultValues={getDefaultFormValues(date < today ? today : date)} />;
}
