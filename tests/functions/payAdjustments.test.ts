import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildLine } from '@/dev/fixtures/payBuilders';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import { NOT_FOUND } from './support/refusals';
import { createReviewScenario } from './support/reviewScenario';

const { completeVisit, addAdjustment, readEntity } = await createReviewScenario();

describe('addTimesheetAdjustment', () => {
  it('ignores a repeated request', async () => {
    const input = {
      id: randomUUID(),
      visitId: (await completeVisit(10)).id,
      reviewKind: 'line',
    } as const;
    const adjustment = await addAdjustment(input);

    expect(await addAdjustment(input)).toEqual(adjustment);
  });

  it('refuses to deduct more than remains of a visit', async () => {
    const deduction = {
      visitId: (await completeVisit(45)).id,
      direction: 'deduct',
      workedMinutes: 30,
    } as const;
    await addAdjustment(deduction);

    await expect(addAdjustment(deduction)).rejects.toThrow('"workedMinutes":-15');
  });

  it('refuses to credit the client for time that was not charged', async () => {
    const visitId = (await completeVisit(45)).id;
    await addAdjustment({ visitId, workedMinutes: 20, isChargeable: false });

    const deduction = addAdjustment({ visitId, direction: 'deduct', workedMinutes: 50 });

    await expect(deduction).rejects.toThrow('chargeableMinutes would be -5');
  });

  it('refuses a future date', async () => {
    await expect(addAdjustment({ date: '2099-01-01' })).rejects.toThrow('is in the future');
  });

  it('refuses another organisation’s visit', async () => {
    const otherAgency = await createAgency();
    const line = buildLine();
    await writeEntities(otherAgency.database.getCollection(TIMESHEET_LINES), [line]);
    const input = { id: randomUUID(), visitId: line.visitId };

    await expect(addAdjustment(input)).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntity(TIMESHEET_ADJUSTMENTS, input.id)).toBeUndefined();
  });

  it('refuses another organisation’s carer', async () => {
    const input = { id: randomUUID(), staffId: (await createAgency()).manager.id };

    await expect(addAdjustment(input)).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntity(TIMESHEET_ADJUSTMENTS, input.id)).toBeUndefined();
  });
});

describe('a visit with no care time', () => {
  it('is not chargeable', async () => {
    const visit = await completeVisit(0);

    expect(await readEntity(TIMESHEET_LINES, visit.id)).toMatchObject({ isChargeable: false });
  });

  it('is charged its planned time when an adjustment adds care time', async () => {
    const visit = await completeVisit(0);

    const adjustment = await addAdjustment({ visitId: visit.id, workedMinutes: 40 });

    expect(adjustment).toMatchObject({ isChargeable: true, plannedMinutes: 45 });
  });
});
