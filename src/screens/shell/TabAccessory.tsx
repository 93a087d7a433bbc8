import { useVisitInProgress } from '@/src/hooks/useVisitInProgress';

import { SharingStatusBar } from './SharingStatusBar';
import { ShiftBar } from './ShiftBar';
import { VisitInProgressBar } from './VisitInProgressBar';

/** The bar above the tabs. `tabName` is the route name of the focused tab. */
export function TabAccessory({ tabName }: { tabName: string | undefined }) {
  const visit = useVisitInProgress();
  if (tabName !== 'today') return visit ? <VisitInProgressBar visit={visit} /> : null;
  // Today already shows the visit in progress in its hero card.
  return visit ? <SharingStatusBar dutyLabel="On a visit" /> : <ShiftBar />;
}
