export const DEMO_EMAIL_DOMAIN = 'oakwood.example';

export function getDemoEmail(displayName: string, domain = DEMO_EMAIL_DOMAIN): string {
  return `${displayName.toLowerCase().replace(/[^a-z]+/g, '.')}@${domain}`;
}

/**
 * The accounts that the identity stand-in lists. None has a seeded visit in progress, because a
 * phone shares no position for a visit until it has recorded something for it.
 */
export const DEMO_LOGINS = [
  { name: 'Amy Khan', description: 'Carer, with a visit to start now' },
  { name: 'Dan Walsh', description: 'Carer, late for a visit' },
  { name: 'Priya Shah', description: 'Manager' },
  { name: 'Nina Patel', description: 'Former carer, not enabled' },
].map((login) => ({ ...login, email: getDemoEmail(login.name) }));
