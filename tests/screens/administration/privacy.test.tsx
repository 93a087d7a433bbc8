import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildLine } from '@/dev/fixtures/payBuilders';
import type { Phone } from '@/dev/fixtures/phone';
import { buildAuditEvent } from '@/dev/fixtures/privacyBuilders';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { AUDIT_EVENTS } from '@/src/domain/audit/auditEvent';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import type { VisitStatus } from '@/src/domain/visits/visit';

import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../../support/userSteps';

describe('How we use your data', () => {
  it('opens from Sign-in', async () => {
    await renderApp(await openPhone());

    await pressButton('How we use your data');

    expect(await screen.findByText('90 days')).toBeOnTheScreen();
  });
});

describe('Export data', () => {
  async function openExport(menuItem: RegExp, subjectName: RegExp): Promise<Phone> {
    const { agency } = await createVisitScenario({ status: 'completed', note: 'Ate well' });
    const phone = await launchAppAs(agency.manager, '/privacy');
    await pressButton(menuItem);
    await pressButton(subjectName);
    await screen.findByText('Left out');
    return phone;
  }

  async function shareFile({ device }: Phone): Promise<string | undefined> {
    await pressButton('Share file');
    await waitFor(() => expect(device.files.getSharedFiles()).toHaveLength(1));
    return device.files.getSharedFiles()[0]?.text;
  }

  it('shares a client’s records as a page', async () => {
    const phone = await openExport(/Export a client/, /Margaret Ellis/);
    await pressButton('Prepare export');

    const text = await shareFile(phone);

    expect(text).toContain('<td>Ate well</td>');
  });

  it('omits a section that is unticked', async () => {
    const phone = await openExport(/Export a client/, /Margaret Ellis/);
    await pressButton('Prepare export');

    await pressControl('checkbox', 'Visits');

    expect(await shareFile(phone)).not.toContain('Ate well');
  });

  it('shares a staff member’s records as JSON', async () => {
    const phone = await openExport(/Export a staff member/, /Amy Khan/);
    await pressButton('Prepare export');

    await pressControl('radio', 'Data file');

    expect(await shareFile(phone)).toContain('"Name": "Amy Khan"');
  });
});

describe('Erase a client', () => {
  async function openErasure(status: VisitStatus = 'completed'): Promise<void> {
    const { agency, client, visit } = await createVisitScenario(
      { status, scheduledStart: subDays(new Date(), 3) },
      { archived: true },
    );
    await writeEntities(agency.database.getCollection(TIMESHEET_LINES), [
      buildLine({ id: visit.id, clientId: client.id }),
    ]);
    await launchAppAs(agency.manager, '/privacy/erase');
    await pressButton(/Margaret Ellis/);
  }

  it('is disabled until the full name is typed', async () => {
    await openErasure();

    await enterText('Client’s full name', 'Margaret');

    expect(screen.getByRole('button', { name: 'Erase for good' })).toBeDisabled();
  });

  it('warns of visits that are not invoiced', async () => {
    await openErasure();

    expect(await screen.findByText(/^1 visit isn’t invoiced yet/)).toBeOnTheScreen();
  });

  it('removes the client from the list', async () => {
    await openErasure();
    await enterText('Client’s full name', 'margaret ellis');

    await pressButton('Erase for good');
    await pressButton('Done');

    expect(await screen.findByText('No archived clients')).toBeOnTheScreen();
  });

  it('shows why the server refused', async () => {
    await openErasure('in_progress');
    await enterText('Client’s full name', 'Margaret Ellis');

    await pressButton('Erase for good');

    expect(await screen.findByText(/still in progress/)).toBeOnTheScreen();
  });
});

describe('Audit log', () => {
  async function openAuditLog(): Promise<void> {
    const agency = await createAgency({ timeZone: 'Europe/London' });
    const client = await agency.addClient();
    await writeEntities(agency.database.getCollection(AUDIT_EVENTS), [
      buildAuditEvent({ category: 'privacy', summary: 'Erased a client', clientId: 'erased' }),
      buildAuditEvent({
        summary: 'Edited a client',
        actorId: agency.manager.id,
        clientId: client.id,
        createdAt: new Date('2024-06-30T23:30Z'),
      }),
    ]);
    await launchAppAs(agency.manager, '/audit-log');
    await screen.findByText('Erased a client');
  }

  it('labels a client who was erased', async () => {
    await openAuditLog();

    expect(await screen.findByText('Erased client')).toBeOnTheScreen();
  });

  it.each([
    ['Kind of change', /Clients/],
    ['Made by', /Priya Shah/],
    ['Client', /Margaret Ellis/],
  ])('filters by %s', async (inputLabel, optionName) => {
    await openAuditLog();

    await pressButton(inputLabel);
    await pressControl('radio', optionName);

    expect(await screen.findByText('Edited a client')).toBeOnTheScreen();
    expect(screen.queryByText('Erased a client')).toBeNull();
  });

  it('filters by a date in the organisation’s time zone', async () => {
    await openAuditLog();

    await pickValue('Date', '2024-07-01');

    expect(await screen.findByText('Edited a client')).toBeOnTheScreen();
    expect(screen.queryByText('Erased a client')).toBeNull();
  });
});
