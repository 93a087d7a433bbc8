import { maxBy } from 'es-toolkit';

import { describeCarePlanUpdate, type CarePlan } from '@/src/domain/clients/carePlan';

import { useNow } from './useNow';
import { useRecords } from './useRecords';

interface CachedCarePlan {
  carePlan: CarePlan | undefined;
  /** The words that follow "Updated", such as "since your last visit". */
  updatePeriod: string | null;
}

export function useCachedCarePlan(clientId: string): CachedCarePlan {
  const carePlans = useRecords('carePlans', (plan) => plan.clientId === clientId);
  const visits = useRecords('visits');
  const now = useNow(60_000);
  const carePlan = maxBy(carePlans, (plan) => plan.version);
  return {
    carePlan,
    updatePeriod: carePlan ? describeCarePlanUpdate(carePlan, visits, now) : null,
  };
}
