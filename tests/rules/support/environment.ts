import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { EMULATOR_HOST, EMULATOR_PORTS } from '@/dev/emulators';
import type { Membership } from '@/src/domain/staff/membership';
import { isPermissionDenied } from '@/src/services/firestore/errors';

const AUTH_TIME_SECONDS = 1_700_000_000;

function buildMembership(staffId: string, overrides: Partial<Membership> = {}): Membership {
  return {
    orgId: 'org',
    staffId,
    role: 'carer',
    active: true,
    sessionsRevokedAt: null,
    ...overrides,
  };
}

/** Amy owns the test documents. Each variation of her or Priya differs in one membership field. */
const MEMBERSHIPS = {
  owner: buildMembership('amy'),
  otherCarer: buildMembership('tom'),
  manager: buildMembership('priya', { role: 'manager' }),
  otherOrgManager: buildMembership('priya', { role: 'manager', orgId: 'other-org' }),
  deactivatedOwner: buildMembership('amy', { active: false }),
  deactivatedManager: buildMembership('priya', { role: 'manager', active: false }),
  revokedOwner: buildMembership('amy', {
    sessionsRevokedAt: new Date((AUTH_TIME_SECONDS + 1) * 1000),
  }),
  ownerSignedInAgain: buildMembership('amy', {
    sessionsRevokedAt: new Date((AUTH_TIME_SECONDS - 1) * 1000),
  }),
};

export type Actor = keyof typeof MEMBERSHIPS | 'signedOut' | 'uninvited';
export type Outcome = 'allowed' | 'denied';
export type Fields = Record<string, unknown>;

interface RulesEnvironment {
  actors: Record<Actor, ReturnType<RulesTestContext['firestore']>>;
  /** Writes each document under its path, bypassing the rules. Null deletes it. */
  seedDocuments: (documents: Record<string, Fields | null>) => Promise<void>;
}

/** Loads the rules into a project of its own, in which no function runs. Call once per file. */
export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: {
      host: EMULATOR_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  afterAll(() => environment.cleanup());

  function seedDocuments(documents: Record<string, Fields | null>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, fields] of Object.entries(documents)) {
        if (fields) batch.set(firestore.doc(path), fields);
        else batch.delete(firestore.doc(path));
      }
      await batch.commit();
    });
  }

  function connectAs(uid: string) {
    return environment.authenticatedContext(uid, { auth_time: AUTH_TIME_SECONDS }).firestore();
  }

  await seedDocuments(
    Object.fromEntries(
      Object.entries(MEMBERSHIPS).map(([uid, membership]) => [`users/${uid}`, membership]),
    ),
  );
  return {
    seedDocuments,
    actors: {
      ...mapValues(MEMBERSHIPS, (_, uid) => connectAs(uid)),
      uninvited: connectAs('uninvited'),
      signedOut: environment.unauthenticatedContext().firestore(),
    },
  };
}

/** Rejects if `request` fails for any reason other than the rules. */
export async function getOutcome(request: Promise<unknown>): Promise<Outcome> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (isPermissionDenied(error)) return 'denied';
    throw error;
  }
}
