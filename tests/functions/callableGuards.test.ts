import { globSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { getMembershipRef } from '@/functions/src/shared/database';
import type { Membership } from '@/src/domain/staff/membership';

import type { InProcessCallable } from './support/inProcessCallable';
import { readDocumentTree } from './support/readRecords';

/** Any signed-in user may call these. Every other callable is for managers. */
const SIGNED_IN_CALLABLES = ['claimInvitation', 'getServerTime'];
const AUTH_TIME_SECONDS = 1_700_000_000;

function isCallable(value: object): value is InProcessCallable {
  return z.object({ callableTrigger: z.object({}) }).safeParse(Reflect.get(value, '__endpoint'))
    .success;
}

// The callables are discovered, so a new one is covered without a change here. They run in this
// process, because the emulator would start a process for each.
const areaModules = await Promise.all(
  globSync('functions/src/*/index.ts').map(
    (file) => import(path.resolve(file)) as Promise<Record<string, object>>,
  ),
);
const callables = areaModules
  .flatMap((areaModule) => Object.entries(areaModule))
  .flatMap(([name, value]) => (isCallable(value) ? [{ name, callable: value }] : []));
const managerCallables = callables.filter(({ name }) => !SIGNED_IN_CALLABLES.includes(name));

const { agency } = await createVisitScenario();

async function createCaller(overrides: Partial<Membership> | null) {
  const uid = crypto.randomUUID();
  const { firestore, orgId } = agency.database;
  const manager = {
    orgId,
    staffId: agency.manager.id,
    role: 'manager',
    active: true,
    sessionsRevokedAt: null,
  } as const;
  if (overrides) await getMembershipRef(firestore, uid).set({ ...manager, ...overrides });
  return { uid, token: { auth_time: AUTH_TIME_SECONDS } };
}

/** Returns the path and update time of every document of the agency. */
async function readVersions() {
  const snapshots = await readDocumentTree(agency.database.organisationRef);
  return snapshots.map(({ ref, updateTime }) => ({ path: ref.path, updateTime }));
}

const manager = await createCaller({});
const refusedRequests = [
  { description: 'a signed-out caller', auth: undefined, data: {}, code: 'unauthenticated' },
  {
    description: 'an uninvited user',
    auth: await createCaller(null),
    data: {},
    code: 'permission-denied',
  },
  {
    description: 'a carer',
    auth: await createCaller({ role: 'carer' }),
    data: {},
    code: 'permission-denied',
  },
  {
    description: 'a deactivated manager',
    auth: await createCaller({ active: false }),
    data: {},
    code: 'permission-denied',
  },
  {
    description: 'a revoked session',
    auth: await createCaller({ sessionsRevokedAt: new Date() }),
    data: {},
    code: 'permission-denied',
  },
  { description: 'missing fields', auth: manager, data: {}, code: 'invalid-argument' },
  {
    description: 'input that is not an object',
    auth: manager,
    data: 'text',
    code: 'invalid-argument',
  },
];

describe.each(managerCallables)('$name', ({ callable }) => {
  it.each(refusedRequests)('refuses $description', async ({ auth, data, code }) => {
    await expect(callable.run({ auth, data })).rejects.toMatchObject({ code });
  });
});

describe.each(callables.filter(({ name }) => SIGNED_IN_CALLABLES.includes(name)))(
  '$name',
  ({ callable }) => {
    it('refuses a signed-out caller', async () => {
      await expect(callable.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    it('refuses input that is not an object', async () => {
      await expect(callable.run({ auth: manager, data: 'text' })).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    });
  },
);

describe('refused requests', () => {
  it('change no document', async () => {
    const versionsBefore = await readVersions();

    await Promise.allSettled(
      managerCallables.flatMap(({ callable }) =>
        refusedRequests.map((request) => callable.run(request)),
      ),
    );

    expect(await readVersions()).toEqual(versionsBefore);
  });
});
