import { addMinutes } from 'date-fns/addMinutes';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { LocalTime } from '../schema/fields';
import { NEW_RECORD_REVISION } from '../schema/revision';
import { toInstant, toLocalDate, toLocalTime, toTimeRange } from '../time/zonedTime';
import { getRoundedMinutes, type Task, type Visit } from '../visits/visit';
import type { EditScope, VisitPlan } from './rotaCallables';
import { recurrenceSchema, type VisitSeries } from './visitSeries';

const DEFAULT_VISIT_MINUTES = 30;
/** Any date serves for wall-clock arithmetic in UTC, which has no clock changes. */
const REFERENCE_DATE = '2000-01-01';

export interface VisitWithSeries {
  visit: Visit;
  series: VisitSeries | null;
}

interface PlanEdits {
  initialPlan: VisitPlan;
  /** `initialPlan` as the user has edited it. */
  plan: VisitPlan;
}

/** Returns the form values that edit `visit`, or its series from that visit onwards. */
export function toVisitPlan(
  { visit, series }: VisitWithSeries,
  scope: EditScope,
  timeZone: string,
): VisitPlan {
  if (scope === 'following' && series && visit.seriesDate) {
    return {
      ...pick(series, ['clientId', 'carerId', 'startTime', 'endTime', 'tasks']),
      date: visit.seriesDate,
      recurrence: recurrenceSchema.parse(series),
    };
  }
  return {
    clientId: visit.clientId,
    carerId: visit.carerId,
    date: toLocalDate(visit.scheduledStart, timeZone),
    startTime: toLocalTime(visit.scheduledStart, timeZone),
    endTime: toLocalTime(visit.scheduledEnd, timeZone),
    tasks: visit.tasks,
    recurrence: null,
  };
}

/** Applies the user's changes of carer, start, length and tasks to `basePlan`. */
export function applyPlanEdits(basePlan: VisitPlan, { plan, initialPlan }: PlanEdits): VisitPlan {
  const { carerId } = plan.carerId === initialPlan.carerId ? basePlan : plan;
  const { startTime } = plan.startTime === initialPlan.startTime ? basePlan : plan;
  const hasInitialLength = plan.endTime === getShiftedEndTime(initialPlan, plan.startTime);
  const endTime = getShiftedEndTime(hasInitialLength ? basePlan : plan, startTime);
  const tasks = applyTaskEdits(basePlan.tasks, { plan, initialPlan });
  return { ...basePlan, carerId, startTime, endTime, tasks };
}

function applyTaskEdits(baseTasks: Task[], { plan, initialPlan }: PlanEdits): Task[] {
  if (isEqual(plan.tasks, initialPlan.tasks)) return baseTasks;

  const keptTasks = plan.tasks.flatMap((task) => {
    const isUnedited = initialPlan.tasks.some((initialTask) => isEqual(initialTask, task));
    return isUnedited ? baseTasks.filter(({ id }) => id === task.id) : [task];
  });
  return [...keptTasks, ...differenceBy(baseTasks, initialPlan.tasks, ({ id }) => id)];
}

/**
 * Returns the revisions that a form loaded with `initial` must send. A change that the form cannot
 * overwrite, such as adding a second carer, is no conflict.
 */
export function getFormRevisions(
  initial: VisitWithSeries,
  current: VisitWithSeries,
): { revision: number; seriesRevision: number } {
  const { visit, series } = isEqual(pickFormFields(initial), pickFormFields(current))
    ? current
    : initial;
  return { revision: visit.revision, seriesRevision: series?.revision ?? NEW_RECORD_REVISION };
}

function pickFormFields({ visit, series }: VisitWithSeries) {
  return {
    visit: pick(visit, ['carerId', 'scheduledStart', 'scheduledEnd', 'tasks']),
    series:
      series && omit(series, ['revision', 'updatedBy', 'pairedSeriesId', 'nextGenerationDate']),
  };
}

/** Returns the end that keeps the visit's length when it moves to `nextStartTime`. Times may be blank. */
export function getShiftedEndTime(
  { startTime, endTime }: Pick<VisitPlan, 'startTime' | 'endTime'>,
  nextStartTime: LocalTime,
): LocalTime {
  if (endTime && !startTime) return endTime;

  const range = endTime ? toTimeRange(REFERENCE_DATE, startTime, endTime, 'UTC') : undefined;
  const minutes = range ? getRoundedMinutes(range.start, range.end) : DEFAULT_VISIT_MINUTES;
  return toLocalTime(addMinutes(toInstant(REFERENCE_DATE, nextStartTime, 'UTC'), minutes), 'UTC');
}
