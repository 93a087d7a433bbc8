import { addDays, subDays } from 'date-fns';
import type { WhereFilterOp } from 'firebase/firestore';

import { buildVisit } from '@/dev/fixtures/builders';

import {
  buildAccess,
  buildAlertFields,
  buildAvailabilityFields,
  buildLatestPositionFields,
  buildLogFields,
  buildMessageFields,
  buildPingFields,
  buildReadReceiptFields,
  buildReceiptFields,
  CLIENT,
  CLIENT_PATH,
  DIRECT_CONVERSATION_ID,
  ORG_PATH,
} from './documents';
import type { Actor, Fields } from './environment';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

/** Lists the actors who may do each operation on a document of Amy's. Everyone else is denied. */
export interface CollectionAccess extends Partial<Record<Operation, Actor[]>> {
  path: string;
  /** For a collection whose rules depend on the id. */
  documentId?: string;
  buildFields?: (id: string) => Fields;
  /** The filters of the `list` query. */
  filters?: [field: string, operator: WhereFilterOp, value: unknown][];
}

function allowRead(...actors: Actor[]) {
  return { get: actors, list: actors };
}

const OWNER: Actor[] = ['owner'];
const MANAGER_READ = allowRead('manager');
const OWNER_AND_MANAGER_READ = allowRead('owner', 'manager');
const READ_BY_STAFF_ID = {
  ...OWNER_AND_MANAGER_READ,
  buildFields: () => ({ staffId: 'amy' }),
  filters: [['staffId', '==', 'amy']],
} satisfies Partial<CollectionAccess>;

const DIRECT_PATH = `${ORG_PATH}/conversations/${DIRECT_CONVERSATION_ID}`;
const MANAGEMENT_PATH = `${ORG_PATH}/conversations/management_amy`;
const OWN_READ_RECEIPT = {
  documentId: 'amy',
  buildFields: buildReadReceiptFields,
  create: OWNER,
  update: OWNER,
};
const yesterday = subDays(new Date(), 1);

export const ACCESS_TABLE: CollectionAccess[] = [
  { path: 'orgs', documentId: 'org', get: ['owner', 'otherCarer', 'manager'] },
  { path: `${ORG_PATH}/staffDirectory`, ...allowRead('owner', 'otherCarer', 'manager') },
  { path: `${ORG_PATH}/staff`, documentId: 'amy', get: ['owner', 'manager'], list: ['manager'] },
  {
    path: `${ORG_PATH}/staff/amy/clientAccess`,
    buildFields: () => buildAccess(),
    ...OWNER_AND_MANAGER_READ,
  },
  { path: `${ORG_PATH}/staff/amy/notifications`, ...allowRead('owner') },
  {
    path: `${ORG_PATH}/clients`,
    documentId: CLIENT.id,
    buildFields: () => CLIENT,
    get: ['owner', 'manager'],
    list: ['manager'],
  },
  { path: `${CLIENT_PATH}/carePlans`, ...OWNER_AND_MANAGER_READ },
  { path: `${CLIENT_PATH}/assessments`, ...OWNER_AND_MANAGER_READ },
  { path: `${CLIENT_PATH}/handoverNotes`, ...OWNER_AND_MANAGER_READ },
  {
    path: `${CLIENT_PATH}/observationLogs`,
    buildFields: buildLogFields,
    ...OWNER_AND_MANAGER_READ,
    create: OWNER,
  },
  {
    // `update` here replaces the document. visits.test.ts covers a start, a task result and an end.
    path: `${ORG_PATH}/visits`,
    buildFields: (id) => buildVisit({ id, carerId: 'amy', clientId: CLIENT.id }),
    filters: [
      ['carerId', '==', 'amy'],
      ['scheduledStart', '>=', yesterday],
      ['scheduledStart', '<=', addDays(yesterday, 2)],
    ],
    ...OWNER_AND_MANAGER_READ,
  },
  {
    path: `${ORG_PATH}/alerts`,
    buildFields: buildAlertFields,
    filters: [
      ['raisedBy', '==', 'amy'],
      ['receivedAt', '>=', yesterday],
    ],
    ...OWNER_AND_MANAGER_READ,
    create: OWNER,
  },
  {
    path: `${ORG_PATH}/availability`,
    ...READ_BY_STAFF_ID,
    buildFields: buildAvailabilityFields,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    path: `${ORG_PATH}/locationPings`,
    ...READ_BY_STAFF_ID,
    buildFields: buildPingFields,
    create: OWNER,
    update: OWNER,
  },
  {
    path: `${ORG_PATH}/latestPositions`,
    documentId: 'amy',
    buildFields: buildLatestPositionFields,
    get: ['owner', 'manager'],
    list: ['manager'],
    create: OWNER,
    update: OWNER,
  },
  {
    path: `${ORG_PATH}/conversations`,
    documentId: DIRECT_CONVERSATION_ID,
    buildFields: () => ({ kind: 'direct', memberIds: ['amy', 'grace'] }),
    filters: [['memberIds', 'array-contains', 'amy']],
    ...allowRead('owner'),
  },
  {
    path: `${DIRECT_PATH}/messages`,
    buildFields: buildMessageFields,
    ...allowRead('owner'),
    create: OWNER,
  },
  { path: `${DIRECT_PATH}/readReceipts`, ...OWN_READ_RECEIPT, ...allowRead('owner') },
  {
    path: `${ORG_PATH}/conversations`,
    documentId: 'management_amy',
    buildFields: () => ({ kind: 'management', memberIds: ['amy'] }),
    filters: [['kind', '==', 'management']],
    get: ['owner', 'manager'],
    list: ['manager'],
  },
  {
    path: `${MANAGEMENT_PATH}/messages`,
    buildFields: (id) => buildMessageFields(id, 'management_amy'),
    ...OWNER_AND_MANAGER_READ,
    create: OWNER,
  },
  { path: `${MANAGEMENT_PATH}/readReceipts`, ...OWN_READ_RECEIPT, ...OWNER_AND_MANAGER_READ },
  {
    path: `${ORG_PATH}/actionReceipts`,
    ...READ_BY_STAFF_ID,
    buildFields: buildReceiptFields,
    list: ['manager'],
    create: OWNER,
  },
  { path: `${ORG_PATH}/timesheetLines`, ...READ_BY_STAFF_ID },
  { path: `${ORG_PATH}/timesheetAdjustments`, ...READ_BY_STAFF_ID },
  ...[
    'visitSeries',
    'payRates',
    'chargeRates',
    'invoiceSettings',
    'timesheetReviews',
    'payrollExports',
    'payrollExports/export/chunks',
    'invoiceExports',
    'invoiceExports/export/names',
    'auditEvents',
  ].map((name) => ({ path: `${ORG_PATH}/${name}`, ...READ_BY_STAFF_ID, ...MANAGER_READ })),
  { path: `${ORG_PATH}/unknownCollection` },
  { path: 'unknownCollection' },
];
