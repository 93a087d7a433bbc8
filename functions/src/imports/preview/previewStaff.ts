import { randomUUID } from 'node:crypto';

import { compact } from 'es-toolkit';
import * as z from 'zod';

import { TRAVEL_MODE_LABELS, type TravelMode } from '@/src/domain/geo/travel';
import type { ImportPreview } from '@/src/domain/imports/importPreview';
import { ROLE_LABELS, type Role, type Staff } from '@/src/domain/staff/staff';
import { staffDetailsSchema, type StaffDetails } from '@/src/domain/staff/staffDetails';

import { createChoiceSchema } from '../cells/cellSchema';
import { getFullName, toNameKey } from '../cells/names';
import type { SpreadsheetFile } from '../spreadsheet/readSheets';
import { readTable } from '../spreadsheet/readTable';
import { buildPreview, type RowOutcome } from './buildPreview';
import { STAFF_COLUMNS } from './columns';

type ColumnKey = keyof typeof STAFF_COLUMNS;

/** "Senior carer" is deliberately absent: the user must decide who sees every client. */
const roleCellSchema = createChoiceSchema<Role>(
  [
    ['carer', ['carer', 'care worker', 'care assistant', 'support worker', 'home carer', 'hca']],
    ['manager', ['manager', 'care manager', 'registered manager', 'deputy manager']],
  ],
  'Enter Carer or Manager. A manager sees every client and receives alerts',
);

const travelModeCellSchema = createChoiceSchema<TravelMode>(
  [
    ['car', ['car', 'own car', 'drive', 'drives', 'driver', 'driving']],
    ['bicycle', ['bicycle', 'bike', 'cycle', 'cycles', 'cycling']],
    ['walking', ['walking', 'walk', 'walks', 'walker', 'foot', 'on foot']],
  ],
  'Enter Car, Bicycle or Walking',
);

const { shape } = staffDetailsSchema;
const staffRowSchema = z
  .preprocess(
    (cells: Record<ColumnKey, string>) => ({ ...cells, name: getFullName(cells) }),
    z.object({
      name: shape.displayName,
      email: shape.email,
      phone: shape.phone,
      mobile: shape.phone,
      role: roleCellSchema,
      travelMode: travelModeCellSchema,
    }),
  )
  .transform(({ name, phone, mobile, ...fields }): StaffDetails => ({
    ...fields,
    id: randomUUID(),
    displayName: name,
    phone: mobile ?? phone,
  }));

/** A person is identified by e-mail address. A known name with a new address is ambiguous. */
export async function previewStaff(
  file: SpreadsheetFile,
  storedStaff: readonly Staff[],
): Promise<ImportPreview> {
  const skipReasonsByEmail = new Map(
    storedStaff.map((staff) => [staff.email, describeStoredStaff(staff)]),
  );
  const emailsByName = new Map(
    storedStaff.map((staff) => [toNameKey(staff.displayName), staff.email]),
  );

  function evaluateRow(details: StaffDetails, rowNumber: number): RowOutcome<ColumnKey> {
    const { displayName, email, phone, role, travelMode } = details;
    const reason = skipReasonsByEmail.get(email);
    if (reason) return { status: 'skipped', reason };

    const otherEmail = emailsByName.get(toNameKey(displayName));
    if (otherEmail) {
      const message = `This name is already listed with ${otherEmail}. Use that address, or add a middle name if this is someone else`;
      return { status: 'invalid', key: 'email', message };
    }

    skipReasonsByEmail.set(email, `Same e-mail address as row ${rowNumber}`);
    emailsByName.set(toNameKey(displayName), email);
    const summaryParts = compact([ROLE_LABELS[role], TRAVEL_MODE_LABELS[travelMode], phone]);
    return {
      status: 'new',
      summary: `${email}\n${summaryParts.join(' · ')}`,
      warnings: role === 'manager' ? ['As a manager, they will see every client’s records'] : [],
      record: { kind: 'staff', details },
    };
  }

  const table = await readTable(file, STAFF_COLUMNS);
  return buildPreview(table, { schema: staffRowSchema, getTitle: getFullName, evaluateRow });
}

function describeStoredStaff({ displayName, active }: Staff): string {
  return active
    ? `Already on your staff, as ${displayName}`
    : `${displayName} has this e-mail address. Restore them from the Deactivated list`;
}
