import { describe, expect, it } from 'vitest';

import { buildStaff } from '@/dev/fixtures/builders';

import { describeAccessChanges } from '../accessChanges';
import { applyStaffDetails, staffDetailsSchema } from '../staffDetails';
import { STAFF_FIELD_GROUPS } from '../staffFieldGroups';

const joinedCarer = buildStaff({ authSubject: 'uid', joinedAt: new Date('2027-01-04T09:00Z') });
const details = staffDetailsSchema.parse(joinedCarer);
const detailsWithNewEmail = { ...details, email: 'amy@example.org' };

describe('applyStaffDetails', () => {
  it('keeps the account link when the name changes', () => {
    const staff = applyStaffDetails(joinedCarer, { ...details, displayName: 'Amy Reid' }, 'priya');

    expect(staff).toMatchObject({ sortName: 'amy reid', authSubject: 'uid' });
  });

  it('reopens the invitation when the e-mail address changes', () => {
    const staff = applyStaffDetails(joinedCarer, detailsWithNewEmail, 'priya');

    expect(staff).toMatchObject({ authSubject: null, joinedAt: null });
  });
});

describe('describeAccessChanges', () => {
  it('warns that a new e-mail address signs the person out', () => {
    const changes = describeAccessChanges(joinedCarer, detailsWithNewEmail, 'priya');

    expect(changes).toEqual([expect.stringContaining('Amy will be signed out')]);
  });

  it('has no warning for correcting the address of an open invitation', () => {
    const changes = describeAccessChanges(
      { ...joinedCarer, joinedAt: null },
      detailsWithNewEmail,
      'priya',
    );

    expect(changes).toEqual([]);
  });

  it('addresses a manager who demotes themselves', () => {
    const changes = describeAccessChanges(
      { ...joinedCarer, role: 'manager' },
      details,
      joinedCarer.id,
    );

    expect(changes).toEqual([expect.stringContaining('You will lose')]);
  });
});

it('has a merge group for every editable field', () => {
  const editableKeys = Object.keys(staffDetailsSchema.omit({ id: true }).shape);

  const groupedKeys = STAFF_FIELD_GROUPS.flatMap((group) => group.keys);

  expect(new Set(groupedKeys)).toEqual(new Set(editableKeys));
});
