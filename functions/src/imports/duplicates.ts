import { intersection, uniq } from 'es-toolkit';

import type { ClientDetails } from '@/src/domain/clients/clientDetails';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { getOccurrenceDates, type SeriesDetails } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import { normaliseText } from '@/src/domain/text/search';
import { addLocalDays, getIsoWeekday, getLaterDate } from '@/src/domain/time/zonedTime';

import { findPostcodeCandidates } from '../geocoding/postcodeCandidates';
import { hasHonorificConflict, toNameKey } from './cells/names';

/** Every series repeats within this period. */
const RECURRENCE_PERIOD_DAYS = 14;

/** The fields by which two records of one client are recognised. */
interface ClientIdentity {
  name: string;
  nameKey: string;
  dateOfBirth: LocalDate | null;
  addressKeys: string[];
}

/** Returns the whole address, its first line and its postcode. Two spellings share at least one. */
export function getAddressKeys(address: string): string[] {
  const postcodes = findPostcodeCandidates(address).map((candidate) => candidate.postcode);
  return [normaliseText(address), normaliseText(splitAddress(address).street), ...postcodes];
}

export function getClientIdentity({ name, address, dateOfBirth }: ClientDetails): ClientIdentity {
  return { name, nameKey: toNameKey(name), dateOfBirth, addressKeys: getAddressKeys(address) };
}

/** Clients of one name are compared by date of birth, or by address if either date is unknown. */
export function isSameClient(left: ClientIdentity, right: ClientIdentity): boolean {
  if (left.nameKey !== right.nameKey || hasHonorificConflict(left.name, right.name)) return false;
  if (left.dateOfBirth && right.dateOfBirth) return left.dateOfBirth === right.dateOfBirth;
  return left.addressKeys.some((key) => right.addressKeys.includes(key));
}

/**
 * Returns the weekdays on which both series plan the same visit from `today` onwards: one to the
 * same client that starts at the same time, or that overlaps and has the same carer.
 */
export function getDuplicateWeekdays(
  left: SeriesDetails,
  right: SeriesDetails,
  today: LocalDate,
): number[] {
  if (left.clientId !== right.clientId) return [];
  const isOverlapping = startsDuring(left, right) || startsDuring(right, left);
  const isSameVisit =
    left.startTime === right.startTime || (isOverlapping && left.carerId === right.carerId);
  if (!isSameVisit || intersection(left.weekdays, right.weekdays).length === 0) return [];

  const fromDate = [today, left.startDate, right.startDate].reduce(getLaterDate);
  const untilDate = addLocalDays(fromDate, RECURRENCE_PERIOD_DAYS - 1);
  const sharedDates = intersection(
    getOccurrenceDates(left, fromDate, untilDate),
    getOccurrenceDates(right, fromDate, untilDate),
  );
  return uniq(sharedDates.map(getIsoWeekday));
}

function startsDuring({ startTime }: SeriesDetails, other: SeriesDetails): boolean {
  const isOvernight = other.endTime < other.startTime;
  return startTime >= other.startTime && (isOvernight || startTime < other.endTime);
}
