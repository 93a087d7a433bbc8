import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Query } from 'firebase-admin/firestore';

import type { DemoAgency } from '@/dev/demo/demoAgency';
import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { addAlert } from '@/dev/fixtures/safetyRecords';
import { deleteMatching } from '@/functions/src/privacy/deleteMatching';
import { ASSESSMENTS } from '@/src/domain/clients/assessment';
import { AVAILABILITY } from '@/src/domain/availability/availability';
import { getManagementConversationId } from '@/src/domain/messages/conversation';
import { EXPORT_COLLECTIONS } from '@/src/domain/pay/payExport';
import { VISITS } from '@/src/domain/visits/visit';

import { openPhone, renderApp } from '../../support/renderApp';
import { getPathname } from '../../support/routeContext';
import { fillRoutePattern, listRoutePatterns } from '../../support/routes';

const FAILURE_TEXT = /stopped working|couldn’t load|doesn’t lead anywhere|no longer exists/;
const PRIVACY_HEADING = 'How we use your data';

const patterns = listRoutePatterns();
let demo: DemoAgency;
let parameters: Record<string, string>;
let invoiceExportId: string;

async function readFirstId(query: Query<unknown>): Promise<string> {
  const [document] = (await query.limit(1).get()).docs;
  if (!document) throw new Error('The demo has no document for this query');
  return document.id;
}

beforeAll(async () => {
  demo = await seedDemoCopy();
  const { database, staff, clients } = demo;
  invoiceExportId = await readFirstId(database.getCollection(EXPORT_COLLECTIONS.invoice.records));
  parameters = {
    alertId: (await addAlert(demo, { raisedBy: staff.amy.id })).id,
    assessmentId: await readFirstId(database.getSubcollection(ASSESSMENTS, clients.margaret.id)),
    availabilityId: await readFirstId(
      database
        .getCollection(AVAILABILITY)
        .where('staffId', '==', staff.amy.id)
        .where('date', '>', demo.today),
    ),
    clientId: clients.margaret.id,
    conversationId: getManagementConversationId(staff.amy.id),
    exportId: await readFirstId(database.getCollection(EXPORT_COLLECTIONS.payroll.records)),
    kind: 'clients',
    staffId: staff.amy.id,
    version: '1',
    visitId: NEXT_VISIT_ID,
  };
});

// The emulator would scan these visits in every later test's queries.
afterAll(() => deleteMatching(demo.database.getCollection(VISITS)));

describe.each([
  { role: 'carer', staffKey: 'amy' },
  { role: 'manager', staffKey: 'priya' },
] as const)('as a $role', ({ role, staffKey }) => {
  let phone: Phone;

  beforeAll(async () => {
    phone = await createPhone();
    // With permission granted, /location closes itself.
    phone.device.location.setPermission('denied');
    await phone.signIn(demo.staff[staffKey]);
  });
  afterAll(() => phone.close());

  it.each(patterns[role])('%s loads', async (pattern) => {
    const exportParameters = pattern.startsWith('/invoicing') && { exportId: invoiceExportId };
    const path = fillRoutePattern(pattern, { ...parameters, ...exportParameters });
    // A launch at `path` would also load the Live board beneath it, which doubles the test's time.
    await renderApp(phone, '/your-data');

    await act(() => router.push(path));

    expect(screen.queryByRole('heading', { name: PRIVACY_HEADING })).not.toBeOnTheScreen();
    await screen.findAllByRole('button');
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    expect(screen.queryByText(FAILURE_TEXT)).not.toBeOnTheScreen();
    expect(getPathname()).toBe(path);
  });
});

describe('signed out', () => {
  it.each([
    ['/', 'Welcome'],
    ['/sign-in', 'Welcome'],
    ['/today', 'Welcome'],
    ['/your-data', PRIVACY_HEADING],
    ['/no-such-screen', 'Not found'],
  ])('%s shows "%s"', async (route, heading) => {
    await renderApp(await openPhone(), route);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});
