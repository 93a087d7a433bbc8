import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { ASSESSMENTS, type Assessment } from '@/src/domain/clients/assessment';
import { CARE_PLANS, type CarePlan } from '@/src/domain/clients/carePlan';
import {
  OBSERVATION_LOGS,
  type LogType,
  type ObservationLog,
} from '@/src/domain/logs/observationLog';

import type { Database } from '../database';

export const MAX_RECENT_LOG_COUNT = 300;

/** Every version, newest first. */
export function buildCarePlanHistoryQuery(database: Database, clientId: string): Query<CarePlan> {
  return query(database.getSubcollection(CARE_PLANS, clientId), orderBy('version', 'desc'));
}

export function buildLatestCarePlanQuery(database: Database, clientId: string): Query<CarePlan> {
  return query(buildCarePlanHistoryQuery(database, clientId), limit(1));
}

export function buildCarePlanVersionQuery(
  database: Database,
  clientId: string,
  version: number,
): Query<CarePlan> {
  return query(database.getSubcollection(CARE_PLANS, clientId), where('version', '==', version));
}

/** The current or the archived assessments, newest first. */
export function buildAssessmentsQuery(
  database: Database,
  clientId: string,
  isArchived: boolean,
): Query<Assessment> {
  return query(
    database.getSubcollection(ASSESSMENTS, clientId),
    where('archived', '==', isArchived),
    orderBy('completedAt', 'desc'),
  );
}

export function buildAssessmentQuery(
  database: Database,
  clientId: string,
  assessmentId: string,
): Query<Assessment> {
  return query(database.getSubcollection(ASSESSMENTS, clientId), where('id', '==', assessmentId));
}

/** Newest received first. A correction arrives after its log, so no page has a log without it. */
export function buildLogsQuery(
  database: Database,
  clientId: string,
  type: LogType,
): Query<ObservationLog> {
  return query(
    database.getSubcollection(OBSERVATION_LOGS, clientId),
    where('type', '==', type),
    orderBy('receivedAt', 'desc'),
  );
}

export function buildRecentLogsQuery(
  database: Database,
  clientId: string,
  type: LogType,
  receivedSince: Date,
): Query<ObservationLog> {
  return query(
    buildLogsQuery(database, clientId, type),
    where('receivedAt', '>=', receivedSince),
    limit(MAX_RECENT_LOG_COUNT),
  );
}
