import { describe, expect, it } from 'vitest';

import { ORG_PATH } from './support/documents';
import { createRulesEnvironment, getOutcome } from './support/environment';

const { actors } = await createRulesEnvironment();

describe('users/{uid}', () => {
  it.each(['owner', 'deactivatedOwner', 'revokedOwner'] as const)(
    'can be read by its own user: %s',
    async (actor) => {
      expect(await getOutcome(actors[actor].doc(`users/${actor}`).get())).toBe('allowed');
    },
  );

  it.each([
    'signedOut',
    'uninvited',
    'otherCarer',
    'manager',
    'otherOrgManager',
    'deactivatedOwner',
  ] as const)('cannot be read by another user: %s', async (actor) => {
    expect(await getOutcome(actors[actor].doc('users/owner').get())).toBe('denied');
  });

  describe.each(Object.entries(actors))('for %s', (uid, firestore) => {
    it('cannot be listed', async () => {
      expect(await getOutcome(firestore.collection('users').get())).toBe('denied');
    });

    it('cannot be written to gain a role', async () => {
      const membership = { orgId: 'org', staffId: 'amy', role: 'manager', active: true };

      expect(await getOutcome(firestore.doc(`users/${uid}`).set(membership))).toBe('denied');
    });

    it('cannot be deleted', async () => {
      expect(await getOutcome(firestore.doc(`users/${uid}`).delete())).toBe('denied');
    });
  });
});

describe('sessionsRevokedAt', () => {
  it('does not affect a later sign-in', async () => {
    expect(await getOutcome(actors.ownerSignedInAgain.doc(ORG_PATH).get())).toBe('allowed');
  });
});

describe('a missing action receipt', () => {
  it.each([
    ['allowed', 'otherCarer'],
    ['denied', 'deactivatedOwner'],
    ['denied', 'signedOut'],
  ] as const)('is %s to be read by %s', async (expected, actor) => {
    const request = actors[actor].doc(`${ORG_PATH}/actionReceipts/missing`).get();

    expect(await getOutcome(request)).toBe(expected);
  });
});
