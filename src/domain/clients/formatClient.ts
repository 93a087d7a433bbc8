import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { LocalDate } from '../schema/fields';
import type { Client, ClientWarning } from './client';

const TRAILING_POSTCODE_PATTERN = /\b([a-z]{1,2}\d[a-z\d]?)\s*(\d[a-z]{2})$/i;

/** Splits `address` at its first comma or line break. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...otherLines] = address.split(/\s*[,\n]\s*/);
  return { street, locality: otherLines.join(', ') };
}

/** Rewrites the postcode that ends `address` in its standard form: "ls82pq" gives "LS8 2PQ". */
export function normalisePostcode(address: string): string {
  return address.replace(TRAILING_POSTCODE_PATTERN, (_, outcode: string, incode: string) =>
    `${outcode} ${incode}`.toUpperCase(),
  );
}

/** Puts a no-break space in the postcode of `address`, so that it stays on one line. */
export function formatAddress(address: string): string {
  return address.replace(/ (\d[A-Z]{2})$/i, '\u00A0$1');
}

export function formatWarning({ kind, detail }: ClientWarning): string {
  switch (kind) {
    case 'allergy':
      return detail ? `${upperFirst(detail)} allergy` : 'Allergy';
    case 'falls_risk':
      return 'Falls risk';
    case 'dnacpr':
      return 'DNACPR';
    case 'other':
      return detail ?? 'Warning';
  }
}

/** Returns "Likes to be called Peggy · 87", or the part of it that is known. */
export function formatClientIntroduction(client: Client, today: LocalDate): string | null {
  const preferredName = client.preferredName && `Likes to be called ${client.preferredName}`;
  if (!client.dateOfBirth) return preferredName;

  const age = differenceInYears(parseISO(today), parseISO(client.dateOfBirth));
  return preferredName ? `${preferredName} · ${age}` : `Aged ${age}`;
}
