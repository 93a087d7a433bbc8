import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { addHours, addMinutes } from 'date-fns';

import { createAgency, writeEntities, type Agency } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { getEntities } from '@/functions/src/shared/snapshots';
import { writeRotaNotifications } from '@/functions/src/visits/rotaNotifications';
import { AVAILABILITY, type Availability } from '@/src/domain/availability/availability';
import {
  addLocalDays,
  formatLocalDate,
  getWeekStart,
  toLocalDate,
} from '@/src/domain/time/zonedTime';
import type { VisitChange } from '@/src/domain/visits/rotaChange';

import { launchAppAs, renderApp } from '../../support/renderApp';
import { pickValue, pressButton, pressControl } from '../../support/userSteps';

async function readEntries({ database }: Agency): Promise<Availability[]> {
  return getEntities(await database.getCollection(AVAILABILITY).orderBy('date').get());
}

/** Opens the empty diary of a new carer. */
async function openDiary() {
  const agency = await createAgency();
  const carer = await agency.addStaff();
  const today = toLocalDate(new Date(), agency.organisation.timeZone);
  const phone = await launchAppAs(carer, '/diary');
  await screen.findAllByText('No visits');

  const addEntries = (...entries: Partial<Availability>[]) =>
    writeEntities(
      agency.database.getCollection(AVAILABILITY),
      entries.map((entry) =>
        buildAvailability({ staffId: carer.id, date: today, kind: 'available', ...entry }),
      ),
    );
  return { agency, phone, today, addEntries };
}

/** Opens the diary at tomorrow, when the carer has one visit. */
async function openTomorrow() {
  const { agency, carer, visit } = await createVisitScenario({
    scheduledStart: addHours(new Date(), 24),
  });
  await launchAppAs(
    carer,
    `/diary?date=${toLocalDate(visit.scheduledStart, agency.organisation.timeZone)}`,
  );
  await screen.findByText('Margaret Ellis');
}

describe('Diary', () => {
  it('opens a visit on another day read-only', async () => {
    await openTomorrow();

    await pressButton(/Margaret Ellis/);

    expect(await screen.findByText("Not today's visit")).toBeOnTheScreen();
  });

  it('says when visits will appear beyond the access window', async () => {
    await openDiary();

    await pressButton('Next week');
    await pressButton('Next week');
    await pressButton('Next week');

    expect(await screen.findAllByText(/^Visits appear \w{3} \d/)).toHaveLength(7);
  });

  it('returns from another week to today', async () => {
    const { today } = await openDiary();
    await pressButton('Next week');

    await pressButton('Back to today');

    expect(
      await screen.findByRole('heading', { name: formatLocalDate(today, 'EEEE d') }),
    ).toBeOnTheScreen();
  });
});

describe('Availability', () => {
  it('adds next Tuesday 09:00–13:00 to the week view and deletes it (acceptance check 8)', async () => {
    const { agency, today } = await openDiary();
    const nextTuesday = addLocalDays(getWeekStart(today), 8);

    await pressButton('Add availability');
    await pickValue('Date', nextTuesday);
    await pickValue('Start', '09:00');
    await pickValue('End', '13:00');
    await pressButton('Save availability');

    expect(await screen.findByText('Available 09:00–13:00')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readEntries(agency)).toMatchObject([{ date: nextTuesday }]),
    );

    await pressButton(/Available 09:00/);
    await pressButton('Delete this entry');
    await pressButton('Delete');

    await screen.findByRole('heading', { name: formatLocalDate(nextTuesday, 'EEEE d') });
    expect(screen.queryByText('Available 09:00–13:00')).not.toBeOnTheScreen();
    await waitFor(async () => expect(await readEntries(agency)).toEqual([]));
  });

  it('sends an all-day weekly repeat that was saved offline', async () => {
    const { agency, phone, today } = await openDiary();
    phone.setAirplaneMode(true);
    await pressButton('Add availability');
    await pressControl('switch', 'All day');
    await pickValue('Repeat weekly until', addLocalDays(today, 84));
    await pressButton('Save availability');
    await screen.findByText('Queued – will send when online');

    phone.setAirplaneMode(false);

    await waitFor(async () => expect(await readEntries(agency)).toHaveLength(13));
  });

  it('replaces an edited entry', async () => {
    const { agency, addEntries } = await openDiary();
    await addEntries({ start: '15:00', end: '18:00' });

    await pressButton(/Available 15:00/);
    await pickValue('End', '20:00');
    await pressButton('Save availability');

    await waitFor(async () =>
      expect(await readEntries(agency)).toMatchObject([{ start: '15:00', end: '20:00' }]),
    );
  });

  it('deletes an entry together with its later repeats', async () => {
    const { agency, today, addEntries } = await openDiary();
    await addEntries({ id: 'weekly' }, { id: 'weekly_1', date: addLocalDays(today, 7) });

    await pressButton(/Available all day/);
    await pressButton('Delete this and 1 later repeat');
    await pressButton('Delete');

    await waitFor(async () => expect(await readEntries(agency)).toEqual([]));
  });

  it('shows an error for an end before the start until the start is corrected', async () => {
    await openDiary();
    await pressButton('Add availability');
    await pickValue('End', '08:00');
    await pressButton('Save availability');
    const error = await screen.findByText('The end must be after the start');

    await pickValue('Start', '07:00');

    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  it('warns that a booked visit stands before saving unavailability over it', async () => {
    await openTomorrow();
    await pressButton('Add availability');
    await pressControl('radio', 'Unavailable');

    await pressButton('Save availability');
    await screen.findByText(/stays yours until a manager moves it/);
    await pressButton('Save and tell managers');

    expect(await screen.findByText('Yours until a manager moves it')).toBeOnTheScreen();
  });

  it('shows an absence that a manager marked as read-only', async () => {
    const { agency, addEntries } = await openDiary();

    await addEntries({ kind: 'unavailable', markedBy: agency.manager.id });

    expect(await screen.findByText(/Marked by Priya Shah/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Absent all day/ })).not.toBeOnTheScreen();
  });
});

describe('Rota changes on Today', () => {
  it('lists only the changes since the last dismissal after a restart', async () => {
    const { agency, carer, visit } = await createVisitScenario({
      scheduledStart: addHours(new Date(), 2),
    });
    const notifyOfChange = (change: VisitChange) =>
      agency.database.firestore.runTransaction(async (transaction) => {
        writeRotaNotifications(transaction, agency.getContext(), [change]);
      });
    await notifyOfChange({
      before: { ...visit, scheduledStart: addMinutes(visit.scheduledStart, -30) },
      after: visit,
    });
    const phone = await launchAppAs(carer);
    await screen.findByText(/· moved from/);
    await pressButton('Got it');

    await screen.unmount();
    await phone.restart();
    await notifyOfChange({ before: { ...visit, id: 'deleted' }, after: null });
    await renderApp(phone);

    expect(await screen.findByText(/· cancelled/)).toBeOnTheScreen();
    expect(screen.queryByText(/· moved from/)).not.toBeOnTheScreen();
  });
});
