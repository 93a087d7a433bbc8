import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createAgency, writeEntities, type Agency } from '@/dev/fixtures/agency';
import { addClientRecords, buildCarePlan, buildLog } from '@/dev/fixtures/careRecords';
import { addMessage } from '@/dev/fixtures/messageRecords';
import { buildChargeRate, buildPayRate } from '@/dev/fixtures/payBuilders';
import { buildPing } from '@/dev/fixtures/privacyBuilders';
import { downloadAllPages } from '@/dev/fixtures/privacyRequests';
import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import { PAGE_SIZES } from '@/functions/src/privacy/export/dataSource';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import {
  READ_DATA_EXPORT_PAGE,
  type DataSection,
  type DataSubject,
} from '@/src/domain/privacy/dataExport';
import { LOCATION_PINGS } from '@/src/domain/tracking/locationPing';
import { getDataSections } from '@/src/services/privacy/dataDownload';

import { createPayScenario } from './support/payScenario';
import { addClientHistory, CARE_TEXTS, type ClientHistory } from './support/privacyScenario';
import { readAuditSummaries } from './support/readRecords';

let agency: Agency;
let manager: SignedInUser;
let history: ClientHistory;
let otherHistory: ClientHistory;

beforeAll(async () => {
  agency = await createAgency();
  [manager, history, otherHistory] = await Promise.all([
    signInAs(agency.manager),
    addClientHistory(agency, 'Winifred Shaw'),
    addClientHistory(agency, 'Harold Okafor'),
  ]);
});

afterAll(() => manager.close());

async function exportSections(subject: DataSubject, user = manager): Promise<DataSection[]> {
  return getDataSections(await downloadAllPages(user, subject));
}

function getValues(sections: DataSection[], title: string, label: string) {
  return sections
    .find((section) => section.title === title)
    ?.records.map((record) => record[label]);
}

describe('a client’s export', () => {
  let sections: DataSection[];

  beforeAll(async () => {
    sections = await exportSections({ kind: 'client', id: history.client.id });
  });

  it.each(CARE_TEXTS)('includes "%s Winifred Shaw"', (text) => {
    expect(JSON.stringify(sections)).toContain(`${text} Winifred Shaw`);
  });

  it.each([
    ['another client', 'Harold Okafor'],
    ['the key-safe code', 'KS-4821'],
    ['the carer’s SOS', 'Police attended'],
  ])('omits %s', (_, text) => {
    expect(JSON.stringify(sections)).not.toContain(text);
  });

  it('separates safeguarding alerts from the others', () => {
    expect(getValues(sections, 'Alerts', 'Kind')).toEqual(['Fall']);
    expect(getValues(sections, 'Safeguarding alerts', 'Kind')).toEqual(['Safeguarding']);
  });

  it('is audited once', async () => {
    expect(await readAuditSummaries(agency, 'clientId', history.client.id)).toEqual([
      'Exported a client’s data',
    ]);
  });
});

describe('a staff member’s export', () => {
  let subject: DataSubject;
  let privateConversationId: string;
  let sections: DataSection[];

  beforeAll(async () => {
    const senderId = history.carer.id;
    subject = { kind: 'staff', id: senderId };
    privateConversationId = getDirectConversationId(senderId, otherHistory.carer.id);
    const messages = [
      { conversationId: privateConversationId, body: 'To a colleague' },
      { conversationId: getDirectConversationId(senderId, agency.manager.id), body: 'To Priya' },
      { conversationId: getManagementConversationId(senderId), body: 'To Management' },
    ];
    await Promise.all([
      ...messages.map((message) => addMessage(agency, { ...message, senderId })),
      addClientRecords(await createAgency(), OBSERVATION_LOGS, [buildLog({ authorId: senderId })]),
      writeEntities(agency.database.getCollection(LOCATION_PINGS), [
        buildPing({ staffId: senderId, lat: 53.80011, lng: -1.50022 }),
      ]),
    ]);
    sections = await exportSections(subject);
  });

  it('omits everything that names a client', () => {
    expect(JSON.stringify(sections)).not.toContain('Winifred');
  });

  it('rounds only the positions that were taken during a visit', () => {
    expect(getValues(sections, 'Location history', 'Location')).toEqual([
      '53.812, -1.554',
      '53.80011, -1.50022',
    ]);
  });

  it('omits a log with the same authorId in another organisation', () => {
    expect(getValues(sections, 'Logs they recorded', 'Type')).toEqual(['Note']);
  });

  it('includes the conversation with Management', () => {
    expect(getValues(sections, 'Messages with Management', 'Message')).toEqual(['To Management']);
  });

  it('includes only the direct messages that the caller can read', () => {
    expect(getValues(sections, 'Private messages', 'Message')).toEqual(['To Priya']);
  });

  it('omits the notification of a private message, which names its sender', async () => {
    const recipientSections = await exportSections({ kind: 'staff', id: otherHistory.carer.id });

    expect(JSON.stringify(recipientSections)).not.toContain('Sent you a message');
  });

  it('refuses a page of a conversation that the caller is not in', async () => {
    const input = { subject, sourceId: privateConversationId, cursor: null };

    await expect(manager.callFunction(READ_DATA_EXPORT_PAGE, input)).rejects.toThrow('no source');
  });

  it('includes a manager’s replies as Management', async () => {
    const { id } = await agency.addStaff({ role: 'manager' });
    const conversationId = getManagementConversationId(history.carer.id);
    await addMessage(agency, { conversationId, senderId: id, body: 'Thanks' });

    const managerSections = await exportSections({ kind: 'staff', id });

    expect(getValues(managerSections, 'Messages sent as Management', 'Message')).toEqual([
      'Thanks',
    ]);
  });
});

describe('an export', () => {
  it('returns each record of several pages once, oldest first', async () => {
    const { id } = await agency.addClient();
    const versions = range(1, PAGE_SIZES.long + 2);
    const plans = versions.map((version) =>
      buildCarePlan({ clientId: id, version, updatedAt: addMinutes(new Date(0), version) }),
    );
    await addClientRecords(agency, CARE_PLANS, plans);

    const sections = await exportSections({ kind: 'client', id });

    expect(getValues(sections, 'Care plan versions', 'Version')).toEqual(versions.map(String));
  });

  it('continues a collection group from its cursor', async () => {
    const { id } = await agency.addStaff();
    await addClientRecords(agency, OBSERVATION_LOGS, [
      buildLog({ id: 'first', clientId: 'a', authorId: id, type: 'pain' }),
      buildLog({ id: 'second', clientId: 'b', authorId: id, type: 'weight' }),
    ]);

    const page = await manager.callFunction(READ_DATA_EXPORT_PAGE, {
      subject: { kind: 'staff', id },
      sourceId: 'logs',
      cursor: 'clients/a/observationLogs/first',
    });

    expect(page.records).toMatchObject([{ fields: { Type: 'Weight' } }]);
  });

  it('includes only the subject’s rows of a payroll export', async () => {
    const scenario = await createPayScenario();
    await scenario.addEntities(PAY_RATES, [buildPayRate({ carePencePerHour: 1200 })]);
    await scenario.addLine({ workedMinutes: 60, travelMinutes: 0 });
    await scenario.addLine({ staffId: scenario.agency.manager.id });
    await scenario.exportPayroll();

    const sections = await exportSections(
      { kind: 'staff', id: scenario.carer.id },
      scenario.manager,
    );

    expect(getValues(sections, 'Pay sent to payroll', 'Wages')).toEqual(['£12.00']);
  });

  it('includes only the subject’s rows of an invoice export', async () => {
    const scenario = await createPayScenario();
    await scenario.addEntities(CHARGE_RATES, [buildChargeRate({ basis: 'actual' })]);
    await scenario.addLine({ workedMinutes: 50 });
    await scenario.addLine({ clientId: 'other-client' });
    await scenario.exportInvoices();

    const sections = await exportSections(
      { kind: 'client', id: scenario.client.id },
      scenario.manager,
    );

    expect(getValues(sections, 'Invoiced time', 'Charged (min)')).toEqual(['50']);
  });

  it.each(['client', 'staff'] as const)('refuses another organisation’s %s', async (kind) => {
    const otherAgency = await createAgency();
    const { id } = kind === 'client' ? await otherAgency.addClient() : otherAgency.manager;

    await expect(exportSections({ kind, id })).rejects.toThrow('does not exist');
  });
});
