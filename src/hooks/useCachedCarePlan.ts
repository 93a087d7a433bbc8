import { maxBy } from 'es-toolkit/array/maxBy';

import {
  describeCarePlanUpdate,
  type CarePlan,
  type CarePlanUpdate,
} from '@/src/domain/clients/carePlan';

import { useNow } from './useNow';
import { useTimeZone } from './useProfile';
import { useRecords } from './useRecords';

interface CachedCarePlan {
  carePlan: CarePlan | undefined;
  update: CarePlanUpdate | null;
}

export function useCachedCarePlan(clientId: string): CachedCarePlan {
  const carePlans = useRecords('carePlans', (plan) => plan.clientId === clientId);
  const visits = useRecords('visits');
  const now = useNow(60_000);
  const timeZone = useTimeZone();
  const carePlan = maxBy(carePlans, (plan) => plan.version);
  return {
    carePlan,
    update: carePlan ? describeCarePlanUpdate(carePlan, visits, now, timeZone) : null,
  };
}
