import { useVisitInProgress } from '@/src/hooks/useVisitInProgress';

import { ShiftBar } from './ShiftBar';
import { VisitInProgressBar } from './VisitInProgressBar';

/** The bar above the tabs. `tabName` is the route name of the focused tab. */
export function TabAccessory({ tabName }: { tabName: string | undefined }) {
  const visit = useVisitInProgress();
  if (visit) return <VisitInProgressBar visit={visit} />;
  return tabName === 'today' ? <ShiftBar /> : null;
}
