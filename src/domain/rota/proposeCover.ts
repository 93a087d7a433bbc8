import { sortBy } from 'es-toolkit/array/sortBy';

import type { Visit } from '../visits/visit';
import { isFree, rankCarers, type Candidate } from './rankCarers';
import type { VisitVersion } from './rotaCallables';
import type { RotaDay } from './rotaDay';

export interface CoverProposal {
  visit: Visit;
  /** The carers who are free once the earlier visits are assigned, best first. */
  freeCandidates: Candidate[];
  /** Undefined if the visit stays uncovered. */
  candidate: Candidate | undefined;
}

/** The manager's own choices by visit id: a staff id, or null to leave the visit uncovered. */
export type CoverChoices = Readonly<Record<string, string | null>>;

/**
 * Applies `rankCarers` to `visits` in time order. Each assignment occupies its carer for the later
 * ones, so the result has no clash. A choice of a carer who is not free is ignored.
 */
export function proposeCover(
  visits: readonly Visit[],
  rotaDay: RotaDay,
  pastVisits: readonly Visit[],
  choices: CoverChoices = {},
): CoverProposal[] {
  const proposals: CoverProposal[] = [];
  let { carerDays } = rotaDay;

  for (const visit of sortBy(visits, ['scheduledStart'])) {
    const freeCandidates = rankCarers(visit, { ...rotaDay, carerDays }, pastVisits).filter(isFree);
    const candidate = selectCandidate(freeCandidates, choices[visit.id]);
    proposals.push({ visit, freeCandidates, candidate });
    carerDays = carerDays.map((carerDay) =>
      carerDay.staff.id === candidate?.staff.id
        ? { ...carerDay, visits: sortBy([...carerDay.visits, visit], ['scheduledStart']) }
        : carerDay,
    );
  }
  return proposals;
}

export function toAssignments(
  proposals: readonly CoverProposal[],
): (VisitVersion & { carerId: string })[] {
  return proposals.flatMap(({ visit, candidate }) =>
    candidate ? [{ visitId: visit.id, revision: visit.revision, carerId: candidate.staff.id }] : [],
  );
}

function selectCandidate(
  freeCandidates: readonly Candidate[],
  chosenStaffId: string | null | undefined,
): Candidate | undefined {
  if (chosenStaffId === null) return undefined;
  return freeCandidates.find(({ staff }) => staff.id === chosenStaffId) ?? freeCandidates[0];
}
