import { StepProgressBar, type ProgressStep } from '@/src/components/shared/ProgressBar';
import { getTravelSettings } from '@/src/domain/staff/profile';
import type { TodaySchedule } from '@/src/domain/visits/todaySchedule';
import { estimateTravelLegs } from '@/src/domain/visits/travelLegs';
import type { Visit } from '@/src/domain/visits/visit';
import { useProfile } from '@/src/hooks/useProfile';
import { useTable } from '@/src/hooks/useRecords';

import { CompletedVisitsCard } from './CompletedVisitsCard';
import { CurrentVisitCard } from './CurrentVisitCard';
import { NoVisitsLeft } from './NoVisitsLeft';
import { RotaChangesCard } from './RotaChangesCard';
import { VisitSection } from './VisitSection';

interface DayScheduleProps {
  schedule: TodaySchedule;
  progressLabel: string;
  now: Date;
}

export function DaySchedule({ schedule, progressLabel, now }: DayScheduleProps) {
  const { plannedVisits, currentVisit, laterVisits, missedVisits, completedVisits } = schedule;
  const travelLegs = estimateTravelLegs(
    plannedVisits,
    useTable('clients'),
    getTravelSettings(useProfile()),
  );

  function getProgressStep(visit: Visit): ProgressStep {
    if (visit === currentVisit) return 'current';
    if (completedVisits.includes(visit)) return 'completed';
    return missedVisits.includes(visit) ? 'missed' : 'pending';
  }

  return (
    <>
      {plannedVisits.length > 1 && (
        <StepProgressBar steps={plannedVisits.map(getProgressStep)} label={progressLabel} />
      )}
      <RotaChangesCard now={now} />
      {currentVisit ? (
        <CurrentVisitCard
          visit={currentVisit}
          plannedTravel={travelLegs.get(currentVisit.id)}
          now={now}
        />
      ) : (
        <NoVisitsLeft hadVisits={plannedVisits.length > 0} nextVisit={schedule.nextDayVisit} />
      )}
      <VisitSection title="Later today" visits={laterVisits} travelLegs={travelLegs} now={now} />
      <VisitSection title="Not attended" visits={missedVisits} now={now} />
      {completedVisits.length > 0 && <CompletedVisitsCard visits={completedVisits} now={now} />}
      <VisitSection title="No longer needed" visits={schedule.cancelledVisits} now={now} />
    </>
  );
}
