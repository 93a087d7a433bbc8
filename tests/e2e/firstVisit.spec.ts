import { randomUUID } from 'node:crypto';

import { roundToNearestMinutes } from 'date-fns';

import { getAdminFirestore } from '@/dev/adminFirestore';
import { getMiddayTimeZone } from '@/dev/fixtures/agency';
import { createOrganisation } from '@/functions/src/accounts/createOrganisation';
import { createOrgDatabase } from '@/functions/src/shared/database';
import { getEntities } from '@/functions/src/shared/snapshots';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { toLocalDate, toLocalTime } from '@/src/domain/time/zonedTime';

import { expect, test } from './support/fixture';
import type { Phone } from './support/phone';

/** Leeds Town Hall, which is where the preview's phone is until its user has a visit. */
const ADDRESS = 'Town Hall, The Headrow, Leeds ls13ad';
const TASK_TITLES = ['Prepare lunch', 'Water the plants'];

async function inviteCarer({ page }: Phone, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Invite your carers' }).click();
  await page.getByLabel('Full name').fill('Amy Khan');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Phone (optional)').fill('07700 900102');
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await page.getByRole('button', { name: 'Create invitation' }).click();
  await expect(page.getByRole('button', { name: 'Share invitation' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function addClient({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: 'Add your first client' }).click();
  await page.getByLabel('Full name').fill('Margaret Ellis');
  await page.getByLabel('Address with postcode').fill(ADDRESS);
  // Without a postcode table, the server finds only the town.
  await expect(page.getByText(/^(Found LS1 3AD|Only found Leeds, England)$/)).toBeVisible();
  await page.getByRole('button', { name: 'Use my position' }).click();
  await expect(page.getByText('Pin placed by hand')).toBeVisible();
  await page.getByRole('button', { name: 'Save client' }).click();
  await expect(page.getByRole('button', { name: 'Edit client' })).toBeVisible();
}

async function planVisit(phone: Phone, startTime: string): Promise<void> {
  const { page } = phone;
  await page.getByRole('button', { name: 'Plan a visit' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await phone.pickTime(startTime);
  await page.getByRole('button', { name: /^Carer/ }).click();
  await page.getByRole('radio', { name: /Amy Khan/ }).click();
  for (const [index, title] of TASK_TITLES.entries()) {
    await page.getByRole('button', { name: 'Add a task' }).click();
    await page.getByRole('textbox', { name: `Task ${index + 1}` }).fill(title);
  }
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page.getByRole('button', { name: 'Edit client' })).toBeVisible();
}

async function completeVisit({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: 'Open visit' }).click();
  await page.getByRole('button', { name: 'Start visit', exact: true }).click();
  for (const title of TASK_TITLES) {
    await page.getByRole('checkbox', { name: title }).click();
    await expect(page.getByRole('checkbox', { name: title })).toBeChecked();
  }
  await page.getByRole('button', { name: 'End visit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End visit' }).click();
}

test('a new agency gets from an empty system to its first timesheet line', async ({
  openPhone,
}) => {
  const firestore = getAdminFirestore();
  const timeZone = getMiddayTimeZone();
  const emailDomain = `${randomUUID().slice(0, 8)}.example`;
  const managerEmail = `priya@${emailDomain}`;
  const carerEmail = `amy@${emailDomain}`;
  const { organisation } = await createOrganisation(
    firestore,
    {
      name: 'Oakwood Home Care',
      timeZone,
      onCallPhone: '0113 496 0100',
      managerName: 'Priya Shah',
      managerEmail,
    },
    new Date(),
  );

  const managerPhone = await openPhone();
  await managerPhone.signIn(managerEmail);
  await managerPhone.page.getByRole('tab', { name: 'Admin' }).click();
  await inviteCarer(managerPhone, carerEmail);
  await addClient(managerPhone);
  await planVisit(
    managerPhone,
    toLocalTime(roundToNearestMinutes(new Date(), { nearestTo: 5 }), timeZone),
  );
  const carerPhone = await openPhone();
  await carerPhone.signIn(carerEmail);
  await completeVisit(carerPhone);

  const timesheetLines = createOrgDatabase(firestore, organisation.id).getCollection(
    TIMESHEET_LINES,
  );
  await expect
    .poll(async () => getEntities(await timesheetLines.get()))
    .toMatchObject([{ date: toLocalDate(new Date(), timeZone), travelMode: 'bicycle' }]);
});
