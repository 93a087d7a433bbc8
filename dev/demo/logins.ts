export const DEMO_EMAIL_DOMAIN = 'oakwood.example';

export function getDemoEmail(displayName: string, domain = DEMO_EMAIL_DOMAIN): string {
  return `${displayName.toLowerCase().replace(/[^a-z]+/g, '.')}@${domain}`;
}

/** The accounts that the identity stand-in lists. */
export const DEMO_LOGINS = [
  { name: 'Amy Khan', description: 'Carer, with a visit to start now' },
  { name: 'Tom Reid', description: 'Carer, in the middle of a visit' },
  { name: 'Priya Shah', description: 'Manager' },
  { name: 'Nina Patel', description: 'Former carer, not enabled' },
].map((login) => ({ ...login, email: getDemoEmail(login.name) }));
