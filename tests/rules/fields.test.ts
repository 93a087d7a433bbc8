import { addMinutes } from 'date-fns';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  BASE_DOCUMENTS,
  buildAlertFields,
  buildAvailabilityFields,
  buildLatestPositionFields,
  buildLogFields,
  buildMessageFields,
  buildPingFields,
  buildReadReceiptFields,
  buildReceiptFields,
  CLIENT_PATH,
  DIRECT_CONVERSATION_ID,
  getDateFromToday,
  ORG_PATH,
} from './support/documents';
import { createRulesEnvironment, getOutcome, type Fields } from './support/environment';

interface FieldCases {
  path: string;
  buildFields: (id: string) => Fields;
  /** Changes to a valid document that are at a limit, and that are past one. */
  allowed: Fields[];
  denied: Fields[];
}

const CONVERSATION_PATH = `${ORG_PATH}/conversations/${DIRECT_CONVERSATION_ID}`;
/** Each of these characters is two UTF-16 units, which is how the app counts length. */
const LONGEST_TEXT = '👍'.repeat(1000);
const OVERSIZED_TEXT = 'x'.repeat(2001);
const WEIGHT = { type: 'weight', unit: 'kg' };
const TEMPERATURE = { type: 'temperature', unit: '°C' };
const FLUID = { type: 'fluid', unit: 'ml' };
const NOTE = { type: 'note', unit: '', value: null };
const REJECTED = { outcome: 'rejected', rejectionReason: 'visit_cancelled' };

const CASES: FieldCases[] = [
  {
    path: `${CLIENT_PATH}/observationLogs`,
    buildFields: buildLogFields,
    allowed: [
      { value: 0 },
      { value: 10 },
      { ...WEIGHT, value: 0.5 },
      { ...WEIGHT, value: 400 },
      { ...TEMPERATURE, value: 30 },
      { ...TEMPERATURE, value: 45 },
      { ...FLUID, value: 1 },
      { ...FLUID, value: 5000 },
      { ...NOTE, text: LONGEST_TEXT },
    ],
    denied: [
      { value: 12 },
      { value: 2.5 },
      { ...WEIGHT, value: 0.4 },
      { ...WEIGHT, value: 401 },
      { ...TEMPERATURE, value: 29.9 },
      { ...TEMPERATURE, value: 45.1 },
      { ...FLUID, value: 0 },
      { ...FLUID, value: 5001 },
      NOTE,
      { text: OVERSIZED_TEXT },
      { clientId: 'other' },
      { receivedAt: new Date(0) },
    ],
  },
  {
    path: `${ORG_PATH}/alerts`,
    buildFields: buildAlertFields,
    allowed: [
      { category: 'sos', visitId: 'unknown', createdAt: new Date(0) },
      { description: LONGEST_TEXT },
    ],
    denied: [
      { category: 'visit_missed' },
      { status: 'acknowledged' },
      { ackBy: 'priya' },
      { carerId: 'tom' },
      { description: OVERSIZED_TEXT },
      { batteryPercent: 101 },
    ],
  },
  {
    path: `${ORG_PATH}/availability`,
    buildFields: buildAvailabilityFields,
    allowed: [{ date: getDateFromToday(0), start: '00:00', end: '23:59' }],
    denied: [
      { date: getDateFromToday(-3) },
      { date: '2099-02-31' },
      { end: '09:00' },
      { end: '24:00' },
      { markedBy: 'priya' },
    ],
  },
  {
    path: `${ORG_PATH}/locationPings`,
    buildFields: buildPingFields,
    allowed: [{ lat: 90 }],
    denied: [{ lat: 91 }, { visitId: 'x'.repeat(201) }],
  },
  {
    path: `${ORG_PATH}/latestPositions`,
    buildFields: buildLatestPositionFields,
    allowed: [{ batteryPercent: null }],
    denied: [{ at: addMinutes(new Date(), 60) }, { staffId: 'tom' }],
  },
  {
    path: `${CONVERSATION_PATH}/messages`,
    buildFields: buildMessageFields,
    allowed: [{ body: LONGEST_TEXT }, { body: 'é'.repeat(2000) }],
    denied: [
      { body: '' },
      { body: OVERSIZED_TEXT },
      { readBy: ['grace'] },
      { conversationId: 'management_amy' },
    ],
  },
  {
    path: `${CONVERSATION_PATH}/readReceipts`,
    buildFields: buildReadReceiptFields,
    allowed: [{ readUpTo: new Date() }],
    denied: [{ readUpTo: addMinutes(new Date(), 60) }, { id: 'grace' }],
  },
  {
    path: `${ORG_PATH}/actionReceipts`,
    buildFields: buildReceiptFields,
    allowed: [{ ...REJECTED, payloadJson: 'x'.repeat(20_000) }],
    denied: [{ ...REJECTED, payloadJson: 'x'.repeat(20_001) }, { outcome: 'rejected' }],
  },
];

const { actors, seedDocuments } = await createRulesEnvironment();
await seedDocuments(BASE_DOCUMENTS);

describe.each(CASES.map((cases) => [cases.path, cases] as const))(
  'a new document in %s',
  (path, cases) => {
    const validFields = cases.buildFields('amy');

    async function createDocument(fields: Fields) {
      const outcome = await getOutcome(actors.owner.doc(`${path}/amy`).set(fields));
      if (outcome === 'allowed') await seedDocuments({ [`${path}/amy`]: null });
      return outcome;
    }

    it('is denied with an extra field', async () => {
      expect(await createDocument({ ...validFields, extra: true })).toBe('denied');
    });

    it.each(Object.keys(validFields))('is denied without %s', async (field) => {
      expect(await createDocument(omit(validFields, [field]))).toBe('denied');
    });

    it.each(Object.keys(validFields))('is denied with a map as %s', async (field) => {
      expect(await createDocument({ ...validFields, [field]: { wrong: 'type' } })).toBe('denied');
    });

    it.each(cases.allowed)('is allowed with limit value %#', async (changes) => {
      expect(await createDocument({ ...validFields, ...changes })).toBe('allowed');
    });

    it.each(cases.denied)('is denied with invalid value %#', async (changes) => {
      expect(await createDocument({ ...validFields, ...changes })).toBe('denied');
    });
  },
);
