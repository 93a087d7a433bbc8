import { afterAll, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import type { Phone } from '@/dev/fixtures/phone';
import { MAX_FILE_BYTES } from '@/src/domain/imports/importFile';
import { RECORDS_PER_CHUNK } from '@/src/domain/imports/importRecords';

import { launchAppAs } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

const CLIENTS_CSV = [
  'Name;Address;Tel',
  'Joan Firth;2 Oak Road, Leeds;1134960123',
  'Cyril Haigh;9 Elm Close, Leeds;0113 496',
].join('\n');

const invalidationSpy = jest.spyOn(QueryClient.prototype, 'invalidateQueries');

let agency: Agency;

beforeEach(async () => {
  agency = await createAgency();
});

afterAll(() => invalidationSpy.mockRestore());

async function chooseClientFile(content: string | Uint8Array): Promise<Phone> {
  const phone = await launchAppAs(agency.manager, '/import/clients');
  phone.device.files.setPickedFile({ name: 'clients.csv', content });
  await pressButton('Choose a file');
  return phone;
}

/** Starts saving one client and cuts the connection before the server replies. */
async function interruptSaving(phone: Phone): Promise<void> {
  phone.network.setMode('stalled');
  await pressButton('Add 1 client');
  await act(() => phone.setAirplaneMode(true));
  await screen.findByText('Paused');
}

describe('Import', () => {
  it('shares a template', async () => {
    const phone = await launchAppAs(agency.manager, '/import');

    await pressButton(/Staff/);
    await pressButton('Get the template');

    expect(phone.device.files.getSharedFiles()).toMatchObject([
      { name: 'homeround-staff.csv', text: 'Full name,E-mail,Phone,Role,Travels by\r\n' },
    ]);
  });

  it('shows an error by row and column', async () => {
    await chooseClientFile(CLIENTS_CSV);

    expect(await screen.findByText('This number is too short')).toBeOnTheScreen();
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Column C · Tel')).toBeOnTheScreen();
  });

  it('deletes its copy of the picked file', async () => {
    const phone = await chooseClientFile(CLIENTS_CSV);

    await screen.findByRole('button', { name: 'Add 1 client' });

    expect(phone.device.files.getTemporaryFileCount()).toBe(0);
  });

  it('leads from an imported client who needs a pin to their form', async () => {
    await chooseClientFile(CLIENTS_CSV);

    await pressButton('Add 1 client');
    await pressButton(/Joan Firth/);

    expect(await screen.findByDisplayValue('2 Oak Road, Leeds')).toBeOnTheScreen();
  });

  it('shows the rows that were left out when a client also needs a pin', async () => {
    await chooseClientFile(CLIENTS_CSV);
    await pressButton('Add 1 client');

    await pressButton('Show');

    expect(await screen.findByText('This number is too short')).toBeOnTheScreen();
  });

  it('resumes after the connection was lost', async () => {
    const phone = await chooseClientFile(CLIENTS_CSV);
    await screen.findByRole('button', { name: 'Add 1 client' });
    await interruptSaving(phone);

    await act(() => phone.setAirplaneMode(false));
    await pressButton('Carry on');

    expect(await screen.findByText('1 client added')).toBeOnTheScreen();
  });

  it('invalidates the queries once for two chunks', async () => {
    const rows = Array.from(
      { length: RECORDS_PER_CHUNK + 1 },
      (_, index) => `Joan Firth;${index + 1} Oak Road, Leeds`,
    );
    await chooseClientFile(['Name;Address', ...rows].join('\n'));
    await screen.findByRole('button', { name: `Add ${rows.length} clients` });
    invalidationSpy.mockClear();

    await pressButton(`Add ${rows.length} clients`);
    await screen.findByText(`${rows.length} clients added`);

    expect(invalidationSpy).toHaveBeenCalledTimes(1);
  });

  it('invalidates the queries after a failure', async () => {
    const phone = await chooseClientFile(CLIENTS_CSV);
    await screen.findByRole('button', { name: 'Add 1 client' });
    invalidationSpy.mockClear();

    await interruptSaving(phone);

    expect(invalidationSpy).toHaveBeenCalledTimes(1);
  });

  it('shows why the server refused a file', async () => {
    await chooseClientFile('Name\nJoan Firth');

    expect(await screen.findByText(/No column in this file is headed “Address”/)).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB', async () => {
    await chooseClientFile(new Uint8Array(MAX_FILE_BYTES + 1));

    expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  });
});
