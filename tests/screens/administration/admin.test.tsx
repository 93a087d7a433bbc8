import { beforeEach, describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { CENTRAL_LEEDS } from '@/dev/fakes/fakeLocation';
import { createAgency, type Agency } from '@/dev/fixtures/agency';
import type { Phone } from '@/dev/fixtures/phone';
import { getEntities } from '@/functions/src/shared/snapshots';
import { CLIENTS } from '@/src/domain/clients/client';
import type { Settings } from '@/src/domain/organisation/settings';

import { launchAppAs } from '../../support/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../../support/userSteps';

let agency: Agency;

beforeEach(async () => {
  agency = await createAgency();
});

async function readClients() {
  return getEntities(await agency.database.getCollection(CLIENTS).get());
}

async function addFutureVisit() {
  const [carer, client] = await Promise.all([agency.addStaff(), agency.addClient()]);
  await agency.addVisit({
    carerId: carer.id,
    clientId: client.id,
    scheduledStart: addDays(new Date(), 1),
  });
  return { carer, client };
}

describe('Admin', () => {
  it('removes the checklist when its last step is done', async () => {
    await addFutureVisit();
    await launchAppAs(agency.manager, '/admin');
    await screen.findByText('3 of 4');

    await pressButton('Check your on-call number');
    await pressButton('Save settings');

    await screen.findByRole('button', { name: 'Clients' });
    await waitFor(() => expect(screen.queryByText('Set up your agency')).not.toBeOnTheScreen());
  });

  it('leads to the clients who need a pin', async () => {
    await agency.addClient();
    await agency.addClient({ name: 'Stanley Hirst', pinPrecision: 'town' });
    await launchAppAs(agency.manager, '/admin');

    await pressButton('Review');

    expect(await screen.findByText('Stanley Hirst')).toBeOnTheScreen();
    expect(screen.queryByText('Margaret Ellis')).not.toBeOnTheScreen();
  });
});

describe('Clients', () => {
  async function startNewClient(): Promise<Phone> {
    const phone = await launchAppAs(agency.manager, '/clients/new');
    await enterText('Full name', 'Ivy Lawson');
    await enterText('Address with postcode', '40 Foundry Gardens, Leeds');
    return phone;
  }

  it('adds a client with every detail', async () => {
    await startNewClient();

    await pressButton('Use my position');
    await screen.findByText('Pin placed by hand');
    await pressControl('radio', 'Other');
    await enterText('Distance from the pin', '400');
    await enterText('Phone', '01134960140');
    await enterText('Likes to be called', 'Mrs Lawson');
    await pickValue('Date of birth', '1938-03-08');
    await pressControl('switch', 'Falls risk');
    await pressButton('Add allergy');
    await enterText('Allergic to', 'Latex');
    await enterText('Access notes', 'Side door');
    await enterText('Key-safe code', '0482');
    await pressButton('Add contact');
    await enterText('Contact’s name', 'Sam Lawson');
    await enterText('Contact’s phone', '07700900240');
    await pressButton('Save client');

    await screen.findByRole('button', { name: 'Plan a visit' });
    expect(await readClients()).toMatchObject([
      {
        ...CENTRAL_LEEDS,
        pinPrecision: 'manual',
        geofenceMeters: 400,
        phone: '0113 496 0140',
        preferredName: 'Mrs Lawson',
        dateOfBirth: '1938-03-08',
        warnings: [{ kind: 'falls_risk' }, { kind: 'allergy', detail: 'Latex' }],
        accessNotes: 'Side door',
        keySafeCode: '0482',
        contacts: [{ kind: 'next_of_kin', name: 'Sam Lawson', phone: '07700 900240' }],
      },
    ]);
  });

  it('does not save an address that is located only to a town', async () => {
    await startNewClient();
    await screen.findByText('Only found Leeds, England');

    await pressButton('Save client');

    expect(await screen.findByText(/^Place the pin on their front door/)).toBeOnTheScreen();
  });

  it('keeps the form and explains why it cannot be saved offline', async () => {
    const phone = await startNewClient();

    await act(() => phone.device.connectivity.setConnected(false));

    expect(await screen.findByText(/What you entered stays here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ivy Lawson');
  });

  it('asks about the pin before saving a changed address', async () => {
    const { id, lat, lng } = await agency.addClient();
    await launchAppAs(agency.manager, `/clients/${id}/edit`);
    await enterText('Address with postcode', '14a Alder Grove, Leeds');
    await pressButton('Save client');
    await screen.findByText(/Keep or move the pin before you save/);

    await pressButton('Keep this pin');
    await pressButton('Save client');

    await screen.findByText('Client saved');
    expect(await readClients()).toMatchObject([{ address: '14a Alder Grove, Leeds', lat, lng }]);
  });

  it('archives a client after showing the visits that will be cancelled', async () => {
    const { client } = await addFutureVisit();
    await launchAppAs(agency.manager, `/clients/${client.id}`);

    await pressButton('Archive client');
    await screen.findByText('1 future visit will be cancelled');
    await pressButton('Archive');

    expect(await screen.findByRole('button', { name: 'Restore client' })).toBeOnTheScreen();
  });
});

describe('Staff', () => {
  async function inviteStaff(email: string): Promise<Phone> {
    const phone = await launchAppAs(agency.manager, '/staff/new');
    await enterText('Full name', 'Amy Khan');
    await enterText('E-mail address', email);
    await pressButton('Create invitation');
    return phone;
  }

  it('shares an invitation that names the account to sign in with', async () => {
    const email = `amy.${agency.manager.email}`;
    const phone = await inviteStaff(email);

    await pressButton('Share invitation');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'share', text: expect.stringContaining(email) },
    ]);
  });

  it('names the person who already has the e-mail address', async () => {
    await inviteStaff(agency.manager.email.toUpperCase());

    expect(
      await screen.findByText('Priya Shah already has this e-mail address.'),
    ).toBeOnTheScreen();
  });

  it('shows the e-mail address as read-only once the person has signed in', async () => {
    await launchAppAs(agency.manager, `/staff/${agency.manager.id}/edit`);

    expect(await screen.findByLabelText('E-mail address')).toBeDisabled();
  });

  it('narrows the list to a search', async () => {
    await agency.addStaff();
    await launchAppAs(agency.manager, '/staff');
    await screen.findByText('Priya Shah');

    await enterText('Search staff', 'kha');

    await waitFor(() => expect(screen.queryByText('Priya Shah')).not.toBeOnTheScreen());
    expect(await screen.findByText('Amy Khan')).toBeOnTheScreen();
  });

  it('deactivates a carer after showing the visits that will need cover', async () => {
    const { carer } = await addFutureVisit();
    await launchAppAs(agency.manager, `/staff/${carer.id}`);

    await pressButton(/Deactivate account/);
    await screen.findByText('1 future visit will need a carer');
    await pressButton('Deactivate');

    expect(await screen.findByRole('button', { name: 'Restore account' })).toBeOnTheScreen();
  });

  it('opens Today for a manager who demotes themselves', async () => {
    await agency.addStaff({ role: 'manager', authSubject: crypto.randomUUID() });
    await launchAppAs(agency.manager, `/staff/${agency.manager.id}/edit`);

    await pressControl('radio', 'Carer');
    await pressButton('Save changes');
    await pressButton('Change access');

    expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  });
});

describe('Two managers editing one record', () => {
  /** Types a new on-call number, and lets another manager save `changes` first. */
  async function saveAfterConcurrentEdit(changes: Partial<Settings>): Promise<void> {
    const helen = await agency.addStaff({ displayName: 'Helen Marsh', role: 'manager' });
    const phone = await launchAppAs(agency.manager, '/settings');
    await enterText('On-call phone', '0113 496 0111');
    await agency.database.organisationRef.update({ ...changes, revision: 2, updatedBy: helen.id });
    await waitFor(() => expect(phone.getSyncState().profile.organisation.revision).toBe(2));
    await pressButton('Save settings');
  }

  async function readSavedSettings() {
    await screen.findByText('Settings saved');
    return (await agency.database.organisationRef.get()).data();
  }

  it('keeps both edits when they changed different fields', async () => {
    await saveAfterConcurrentEdit({ name: 'Elm Care' });

    expect(await readSavedSettings()).toMatchObject({
      name: 'Elm Care',
      onCallPhone: '0113 496 0111',
    });
  });

  it('shows the other value before replacing it', async () => {
    await saveAfterConcurrentEdit({ onCallPhone: '0113 496 0222' });

    await screen.findByText(/On-call phone: 0113 496 0222/);
    await pressButton('Save mine');

    expect(await readSavedSettings()).toMatchObject({ onCallPhone: '0113 496 0111' });
  });
});
