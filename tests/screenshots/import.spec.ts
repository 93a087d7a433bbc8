import type { Page, Route } from '@playwright/test';

import { createAgency } from '@/dev/fixtures/agency';
import { buildAgencyFiles } from '@/dev/fixtures/agencyFiles';
import { buildCsvFile } from '@/dev/fixtures/spreadsheets';
import type { SpreadsheetFile } from '@/functions/src/imports/spreadsheet/readSheets';
import { PREVIEW_IMPORT, SAVE_IMPORT_CHUNK } from '@/src/domain/imports/importCallables';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, pressButton } from './support/steps';

const CLIENTS_FILE = buildCsvFile([
  'Oakwood clients, January',
  'Service user;Address;Tel;D.O.B.;Allergies;Key safe;NHS number',
  'Margaret Ellis;14 Alder Grove, Leeds LS8 2PQ;1134960114;25/03/1939;Penicillin;4821;9990001',
  'Stanley Hirst;3 Mill Lane, Otley;1134960115;2/11/41;None;412;9990002',
  'Siân Pritchard;27 Park View, Leeds;;14 June 1936;Latex;;9990003',
  'Wilhelmina Featherstonehaugh-Cholmondeley;8 Church Row, Leeds;0113 496;31/02/1940;;;',
  'Harold Sykes;Rose Cottage;;;;;',
]);

const VISITS_FILE = buildCsvFile([
  'Client,Carer,Second carer,Days,Start,End,Tasks',
  'Margaret Ellis,Amy Khan,,Daily,9am,9.45am,Wash and dress; Make breakfast',
  'Stanley Hirst,Amy Khan,Tom Reid,Mon-Fri,12:00,12:30,Hoist to chair',
  'Sian Pritchard,,,Tue & Thu,4:30,5:00,Make tea',
  'Margaret Ellis,Aimee Kahn,,Daily,8pm,8.30pm,Help to bed',
]);

async function chooseFile(page: Page, name: string, { bytes }: SpreadsheetFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(bytes) });
}

/** Resolves with the next request to `functionName`, which stays pending until it is continued. */
function interceptCall(page: Page, functionName: string): Promise<Route> {
  return new Promise((resolve) => void page.route(`**/${functionName}`, resolve, { times: 1 }));
}

test('importing staff', async ({ openPhone }) => {
  const agency = await createAgency();
  const staffFile = buildAgencyFiles(40).staff;
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await pressButton(phone, 'Import');
  await captureWhenVisible(phone, 'How it works', 'menu');

  await page.getByRole('button', { name: /Step 1/ }).click();
  await captureWhenVisible(phone, 'Columns you need', 'choose-file');

  phone.allowConsoleMessage(/status of 400/);
  const previewRequest = interceptCall(page, PREVIEW_IMPORT.name);
  await chooseFile(page, 'Rota January.csv', VISITS_FILE);
  await captureWhenVisible(phone, 'Checking every row…', 'checking');
  await (await previewRequest).continue();
  await captureWhenVisible(phone, /^No column in this file/, 'refused');

  await chooseFile(page, 'Staff list.csv', staffFile);
  await captureWhenVisible(phone, 'Nothing is saved yet', 'staff-preview');

  const firstChunkRequest = interceptCall(page, SAVE_IMPORT_CHUNK.name);
  await page.getByRole('button', { name: 'Add 40 people' }).click();
  const firstChunkRoute = await firstChunkRequest;
  const secondChunkRequest = interceptCall(page, SAVE_IMPORT_CHUNK.name);
  await firstChunkRoute.continue();
  await captureWhenVisible(phone, '50%', 'saving');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureWhenVisible(phone, 'Stop importing?', 'stop');
  await page.getByRole('button', { name: 'Stay here' }).click();

  phone.allowConsoleMessage(/ERR_FAILED/);
  await (await secondChunkRequest).abort();
  await captureWhenVisible(phone, 'Paused', 'paused');

  await page.getByRole('button', { name: 'Carry on' }).click();
  await expect(page.getByRole('heading', { name: '40 people added' })).toBeVisible();
  await phone.capture('staff-result');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Step 1/ }).click();
  await chooseFile(page, 'Staff list.csv', staffFile);
  await expect(page.getByRole('tab', { name: 'To skip, 40' })).toBeVisible();
  await phone.capture('skipped');

  await page.getByRole('tab', { name: 'To add, 0' }).click();
  await phone.setControls({ connection: 'offline' });
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeDisabled();
  await phone.capture('empty-offline');
});

test('importing clients and their visits', async ({ openPhone }) => {
  const agency = await createAgency();
  await Promise.all([
    agency.addStaff(),
    agency.addStaff({ displayName: 'Tom Reid' }),
    agency.addClient(),
  ]);
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await phone.goToRoute('/import/clients');

  await chooseFile(page, 'Clients January.csv', CLIENTS_FILE);
  await captureWhenVisible(phone, 'This number is too short', 'clients-errors');
  await page.getByRole('tab', { name: 'To add, 2' }).click();
  await phone.capture('clients-preview');

  await page.getByRole('button', { name: 'Add 2 clients' }).click();
  await expect(page.getByRole('button', { name: /Stanley Hirst/ })).toBeVisible();
  await phone.capture('clients-result');

  await page.getByRole('button', { name: 'Next: import visits' }).click();
  await chooseFile(page, 'Rota January.csv', VISITS_FILE);
  await page.getByRole('tab', { name: 'To add, 3' }).click();
  await phone.capture('visits-preview');

  await page.getByRole('button', { name: 'Add 3 recurring visits' }).click();
  await captureWhenVisible(phone, /19 visits a week/, 'visits-result');
});
