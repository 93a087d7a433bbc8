import { parseISO } from 'date-fns';
import { intersection } from 'es-toolkit';
import * as z from 'zod';

import type { Client } from '@/src/domain/clients/client';
import { visitDetailsSchema } from '@/src/domain/rota/visitDetails';
import type { Recurrence } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { Staff } from '@/src/domain/staff/staff';

import { createChoiceSchema, listCellSchema, rejectValue } from '../cells/cellSchema';
import { createDateCellSchema } from '../cells/dates';
import { hasHonorificConflict, toNameKey } from '../cells/names';
import {
  formatMinuteOfDay,
  optionalTimeCellSchema,
  parseDurationMinutes,
  TIME_MESSAGE,
  timeCellSchema,
  toMinuteOfDay,
} from '../cells/times';
import { weekdaysCellSchema } from '../cells/weekdays';
import { getAddressKeys } from '../duplicates';

const UNASSIGNED_PATTERN = /^(|unassigned|unallocated|tbc|tba)$/i;

const intervalCellSchema = createChoiceSchema<Recurrence['intervalWeeks']>(
  [
    [1, ['weekly', 'every week', 'daily', '1']],
    [
      2,
      [
        'fortnightly',
        'every other week',
        'every 2 weeks',
        'every two weeks',
        'alternate weeks',
        '2 weekly',
      ],
    ],
  ],
  'Enter Weekly or Fortnightly',
);

const tasksCellSchema = listCellSchema
  .transform((titles) => titles.map((title, index) => ({ id: `task-${index + 1}`, title })))
  .pipe(visitDetailsSchema.shape.tasks);

/** Outputs every active client who has the name in the cell. */
function createClientCellSchema(clients: readonly Client[]) {
  const clientsByName = Map.groupBy(clients, (client) => toNameKey(client.name));
  return z.string().transform((text, context) => {
    if (text === '') return rejectValue(context, 'Enter the client’s full name');

    const sameNameClients = clientsByName.get(toNameKey(text)) ?? [];
    const matches = sameNameClients.filter((client) => !hasHonorificConflict(client.name, text));
    if (matches.length === 0) {
      return rejectValue(context, 'No client has this name. Check the spelling, or add them first');
    }
    const activeMatches = matches.filter((client) => !client.archived);
    return activeMatches.length > 0
      ? activeMatches
      : rejectValue(context, 'This client is archived. Restore them first');
  });
}

function createCarerCellSchema(staff: readonly Staff[]) {
  const staffByEmail = Map.groupBy(staff, (member) => member.email);
  const staffByName = Map.groupBy(staff, (member) => toNameKey(member.displayName));
  return z.string().transform((text, context) => {
    if (UNASSIGNED_PATTERN.test(text)) return null;

    const matches = staffByEmail.get(text.toLowerCase()) ?? staffByName.get(toNameKey(text));
    if (!matches) {
      return rejectValue(
        context,
        'Nobody on your staff has this name or e-mail. Check the spelling, or add them first',
      );
    }
    const [carer, ...otherCarers] = matches.filter((member) => member.active);
    if (otherCarers.length > 0) {
      return rejectValue(context, 'More than one carer has this name. Enter their e-mail instead');
    }
    return (
      carer ?? rejectValue(context, 'This carer is deactivated. Restore them, or name another')
    );
  });
}

export function isClientAddress(client: Client, address: string): boolean {
  return intersection(getAddressKeys(client.address), getAddressKeys(address)).length > 0;
}

/** Returns the only one of `clients`, or else the only one who lives at `address`. */
function selectClient(clients: Client[], address: string): Client | undefined {
  if (clients.length === 1) return clients[0];

  const matches = clients.filter((client) => isClientAddress(client, address));
  return matches.length === 1 ? matches[0] : undefined;
}

export function createVisitRowSchema(
  clients: readonly Client[],
  staff: readonly Staff[],
  today: LocalDate,
) {
  const carerCellSchema = createCarerCellSchema(staff);
  const dateCellSchema = createDateCellSchema(parseISO(today));
  return z
    .object({
      client: createClientCellSchema(clients),
      clientAddress: z.string(),
      weekdays: weekdaysCellSchema,
      startTime: timeCellSchema,
      endTime: optionalTimeCellSchema,
      duration: z.string(),
      carer: carerCellSchema,
      secondCarer: carerCellSchema,
      tasks: tasksCellSchema,
      intervalWeeks: intervalCellSchema,
      startDate: dateCellSchema,
      endDate: dateCellSchema,
    })
    .transform((row, context) => {
      const client = selectClient(row.client, row.clientAddress);
      const message = `${row.client.length} clients have this name. Put the right one’s postcode or first address line in a “Client address” column`;
      return client ? { ...row, client } : rejectValue(context, message, ['client']);
    })
    .transform(({ endTime, duration, ...row }, context) => {
      if (endTime) return { ...row, endTime };
      if (duration === '') return rejectValue(context, TIME_MESSAGE, ['endTime']);

      const minutes = parseDurationMinutes(duration);
      return minutes
        ? { ...row, endTime: formatMinuteOfDay(toMinuteOfDay(row.startTime) + minutes) }
        : rejectValue(context, 'Enter a length with its unit, such as 30 min or 1 hour', [
            'duration',
          ]);
    });
}
export type VisitRow = z.infer<ReturnType<typeof createVisitRowSchema>>;
