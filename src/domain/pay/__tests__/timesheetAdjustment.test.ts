import { describe, expect, it } from 'vitest';

import { buildAdjustmentInput, buildLine } from '@/dev/fixtures/payBuilders';

import {
  adjustmentInputSchema,
  getPlannedMinutesChange,
  toSignedQuantities,
} from '../timesheetAdjustment';

describe('adjustmentInputSchema', () => {
  it('turns a typed deduction into negative quantities', () => {
    const typedValues = {
      direction: 'deduct',
      workedMinutes: ' 15 ',
      travelMinutes: '',
      miles: '2,5',
    };

    const input = adjustmentInputSchema.parse({ ...buildAdjustmentInput(), ...typedValues });

    expect(toSignedQuantities(input)).toEqual({
      workedMinutes: -15,
      travelMinutes: 0,
      travelMeters: -4023,
    });
  });

  it.each([
    [{ workedMinutes: '' }, 'Enter care time, travel time or mileage'],
    [{ workedMinutes: '1.5' }, 'Enter whole minutes, up to 10,000'],
    [{ miles: '1,250' }, 'Enter miles such as 3.5, up to 999'],
    [{ reason: ' ' }, 'Give a reason'],
  ])('refuses %j', (typedValues, expectedMessage) => {
    const result = adjustmentInputSchema.safeParse({ ...buildAdjustmentInput(), ...typedValues });

    expect(result.error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('getPlannedMinutesChange', () => {
  const line = buildLine({ plannedMinutes: 45, workedMinutes: 200 });

  it('keeps the planned time of a visit that is shortened', () => {
    expect(getPlannedMinutesChange([line], -155, 45)).toBe(0);
  });

  it('removes the planned time of a visit that is deducted in full', () => {
    expect(getPlannedMinutesChange([line], -200, 45)).toBe(-45);
  });

  it('does not charge a waived visit again when it is shortened', () => {
    const deduction = { ...line, workedMinutes: -200, plannedMinutes: -45 };
    const repayment = { ...line, plannedMinutes: 0, isChargeable: false };

    expect(getPlannedMinutesChange([line, deduction, repayment], -5, 45)).toBe(0);
  });

  it('removes the planned time of a visit that keeps only unchargeable time', () => {
    const extraPay = { ...line, workedMinutes: 10, plannedMinutes: 0, isChargeable: false };

    expect(getPlannedMinutesChange([line, extraPay], -200, 45)).toBe(-45);
  });

  it('does not charge twice for a chargeable line that has no care time', () => {
    expect(getPlannedMinutesChange([{ ...line, workedMinutes: 0 }], 40, 45)).toBe(0);
  });

  it('waives a chargeable line with no care time when an added minute is deducted', () => {
    const addition = { ...line, workedMinutes: 1, plannedMinutes: 0 };

    expect(getPlannedMinutesChange([{ ...line, workedMinutes: 0 }, addition], -1, 45)).toBe(-45);
  });

  it('adds the planned time of a visit that has no line', () => {
    expect(getPlannedMinutesChange([], 40, 45)).toBe(45);
  });
});
