import { describe, expect, it } from 'vitest';

import { buildStaff } from '@/dev/fixtures/builders';

import { describeRoleChange } from '../describeRoleChange';
import { applyStaffDetails, staffDetailsSchema } from '../staffDetails';
import { STAFF_FIELD_GROUPS } from '../staffFieldGroups';

const joinedCarer = buildStaff({ authSubject: 'uid', joinedAt: new Date('2027-01-04T09:00Z') });
const details = staffDetailsSchema.parse(joinedCarer);

describe('applyStaffDetails', () => {
  it('keeps the account link when the name changes', () => {
    const staff = applyStaffDetails(joinedCarer, { ...details, displayName: 'Amy Reid' }, 'priya');

    expect(staff).toMatchObject({ sortName: 'amy reid', authSubject: 'uid' });
  });
});

describe('describeRoleChange', () => {
  it('names a colleague who is promoted', () => {
    expect(describeRoleChange({ ...details, role: 'manager' }, 'priya')).toContain('Amy will see');
  });

  it('addresses a manager who demotes themselves', () => {
    expect(describeRoleChange(details, details.id)).toContain('You will lose');
  });
});

it('has a merge group for every editable field', () => {
  const editableKeys = Object.keys(staffDetailsSchema.omit({ id: true }).shape);

  const groupedKeys = STAFF_FIELD_GROUPS.flatMap((group) => group.keys);

  expect(new Set(groupedKeys)).toEqual(new Set(editableKeys));
});
