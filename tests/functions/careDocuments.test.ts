import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { readClientRecords } from '@/dev/fixtures/careRecords';
import { ASSESSMENTS, SAVE_ASSESSMENT, type Assessment } from '@/src/domain/clients/assessment';
import { CARE_PLANS, SAVE_CARE_PLAN } from '@/src/domain/clients/carePlan';

import { readAuditSummaries } from './support/readRecords';
import { ABORTED, NOT_FOUND } from './support/refusals';
import { signInForFile } from './support/signIn';

const agency = await createAgency();
const manager = await signInForFile(agency.manager);
const secondManager = await signInForFile(await agency.addStaff({ role: 'manager' }));
const otherOrgManager = await signInForFile((await createAgency()).manager);
let clientId: string;
let assessmentId: string;

beforeEach(async () => {
  clientId = (await agency.addClient()).id;
  assessmentId = randomUUID();
});

async function readSortedSummaries(): Promise<string[]> {
  return (await readAuditSummaries(agency, 'clientId', clientId)).sort();
}

describe('saveCarePlan', () => {
  const saveCarePlan = (body: string, baseVersion: number, user = manager) =>
    user.callFunction(SAVE_CARE_PLAN, { clientId, body, baseVersion });
  const readVersions = () => readClientRecords(agency, CARE_PLANS, clientId);

  it('keeps each edit as a new version', async () => {
    await saveCarePlan('First', 0);

    await saveCarePlan('Second', 1);

    expect(await readVersions()).toMatchObject([
      { version: 1, body: 'First' },
      { version: 2, body: 'Second', updatedBy: agency.manager.id },
    ]);
  });

  it('writes an audit event', async () => {
    await saveCarePlan('First', 0);

    expect(await readSortedSummaries()).toEqual(['Saved version 1 of a care plan']);
  });

  it('adds no version for a repeated request', async () => {
    await saveCarePlan('First', 0);

    await saveCarePlan('First', 0);

    expect(await readVersions()).toHaveLength(1);
  });

  it('refuses an outdated baseVersion', async () => {
    await saveCarePlan('First', 0);

    await expect(saveCarePlan('Other', 0, secondManager)).rejects.toMatchObject({
      code: 'functions/aborted',
      details: { field: 'baseVersion' },
    });
  });

  it("gives two clients' first versions different ids", async () => {
    const otherClient = await agency.addClient();

    await saveCarePlan('First', 0);
    await manager.callFunction(SAVE_CARE_PLAN, {
      clientId: otherClient.id,
      body: 'First',
      baseVersion: 0,
    });

    const plans = [
      ...(await readVersions()),
      ...(await readClientRecords(agency, CARE_PLANS, otherClient.id)),
    ];
    expect(new Set(plans.map(({ id }) => id)).size).toBe(2);
  });

  it('refuses a body over the length limit', async () => {
    await expect(saveCarePlan('a'.repeat(20_001), 0)).rejects.toMatchObject({
      details: { userMessage: 'Use 20,000 characters or fewer' },
    });
  });

  it("refuses another organisation's client", async () => {
    await expect(saveCarePlan('First', 0, otherOrgManager)).rejects.toMatchObject(NOT_FOUND);

    expect(await readVersions()).toEqual([]);
  });
});

describe('saveAssessment', () => {
  const saveAssessment = (overrides: Partial<Assessment> = {}, user = manager) =>
    user.callFunction(SAVE_ASSESSMENT, {
      id: assessmentId,
      clientId,
      revision: 0,
      title: 'Falls risk',
      body: 'High risk.',
      completedAt: '2025-11-06',
      archived: false,
      ...overrides,
    });
  const readAssessments = () => readClientRecords(agency, ASSESSMENTS, clientId);

  it('creates one assessment for a repeated request', async () => {
    await saveAssessment();

    await saveAssessment();

    expect(await readAssessments()).toMatchObject([{ title: 'Falls risk', body: 'High risk.' }]);
  });

  it('names each kind of change in the audit log', async () => {
    await saveAssessment();
    await saveAssessment({ revision: 1, body: 'Low risk.' });
    await saveAssessment({ revision: 2, archived: true });
    await saveAssessment({ revision: 3, archived: false });

    expect(await readSortedSummaries()).toEqual([
      'Added an assessment',
      'Archived an assessment',
      'Edited an assessment',
      'Restored an assessment',
    ]);
  });

  it("does not overwrite another manager's edit", async () => {
    await saveAssessment();
    await saveAssessment({ revision: 1, body: 'Low risk.' }, secondManager);

    await expect(saveAssessment({ revision: 1 })).rejects.toMatchObject(ABORTED);

    expect(await readAssessments()).toMatchObject([{ body: 'Low risk.' }]);
  });

  it('refuses a future date', async () => {
    await expect(saveAssessment({ completedAt: '2999-01-01' })).rejects.toMatchObject({
      details: { field: 'completedAt' },
    });
  });

  it("refuses another organisation's client", async () => {
    await expect(saveAssessment({}, otherOrgManager)).rejects.toMatchObject(NOT_FOUND);

    expect(await readAssessments()).toEqual([]);
  });
});
