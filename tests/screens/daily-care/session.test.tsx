import { randomUUID } from 'node:crypto';

import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createAgency } from '@/dev/fixtures/agency';
import { buildNoteRequest, buildStartRequest } from '@/dev/fixtures/requests';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { VISITS } from '@/src/domain/visits/visit';

import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { confirmSignOut, pressButton } from '../../support/userSteps';

async function openSignIn(email: string) {
  const phone = await openPhone();
  phone.device.identityProvider.setEmail(email);
  await renderApp(phone);
  return phone;
}

/** Returns a carer's phone that is offline with one unsent note. The app is not rendered yet. */
async function queueNoteOffline() {
  const scenario = await createVisitScenario();
  const phone = await openPhone(scenario.carer);
  await waitUntil(() => scenario.client.id in phone.getSyncState().records.clients);
  phone.setAirplaneMode(true);
  await phone
    .getSession()
    .sync.dispatchAction(buildNoteRequest(scenario.visit, 'Hip is sore today'));
  return { ...scenario, phone };
}

describe('Sign-in', () => {
  it('takes a carer to Today', async () => {
    const agency = await createAgency();
    await openSignIn((await agency.addStaff()).email);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('takes a manager to the Live board', async () => {
    await openSignIn((await createAgency()).manager.email);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Live board' })).toBeOnTheScreen();
  });

  it('refuses an unknown address', async () => {
    await openSignIn(`${randomUUID()}@example.com`);

    await pressButton('Sign in');

    expect(await screen.findByText('Account not enabled – contact your manager')).toBeOnTheScreen();
  });

  it('can be retried after the server was unreachable', async () => {
    const agency = await createAgency();
    const phone = await openSignIn((await agency.addStaff()).email);
    phone.setAirplaneMode(true);
    await pressButton('Sign in');
    await screen.findByText(/couldn’t reach Homeround/);

    phone.setAirplaneMode(false);
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a link to a manager screen', () => {
  it.each(['/clients', '/admin'])('takes a carer from %s to Today', async (route) => {
    const agency = await createAgency();

    await launchAppAs(await agency.addStaff(), route);

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('the sync notice', () => {
  it('counts the unsent updates while offline', async () => {
    const { phone } = await queueNoteOffline();

    await renderApp(phone);

    expect(await screen.findByText('Offline · 1 update saved on this phone')).toBeOnTheScreen();
  });

  it('names a visit that was started offline and cancelled', async () => {
    const { agency, client, visit, phone } = await queueNoteOffline();
    await phone.getSession().sync.dispatchAction(buildStartRequest(visit, client));
    await agency.database.getCollection(VISITS).doc(visit.id).update({ status: 'cancelled' });

    phone.setAirplaneMode(false);
    await renderApp(phone);

    expect(await screen.findByText('This visit was cancelled')).toBeOnTheScreen();
    expect(screen.getByText(/^Margaret Ellis · Today/)).toBeOnTheScreen();
  });

  it('warns when the clock is over five minutes out', async () => {
    const agency = await createAgency();
    const phone = await openPhone();
    phone.device.clock.setOffsetMs(-6 * 60_000);
    await phone.signIn(await agency.addStaff());

    await renderApp(phone);

    expect(await screen.findByText('This phone’s clock is wrong')).toBeOnTheScreen();
  });
});

describe('the Sync screen', () => {
  it('counts a rejected update instead of reporting that everything is sent', async () => {
    const { agency, client, visit, phone } = await queueNoteOffline();
    await phone.getSession().sync.dispatchAction(buildStartRequest(visit, client));
    await agency.database.getCollection(VISITS).doc(visit.id).update({ status: 'cancelled' });

    phone.setAirplaneMode(false);
    await renderApp(phone, '/sync');

    expect(await screen.findByText('1 update not accepted')).toBeOnTheScreen();
  });
});

describe('Send now', () => {
  it('sends although the phone still reports no connection', async () => {
    const { phone } = await queueNoteOffline();
    await renderApp(phone, '/sync');
    phone.network.setMode('connected');

    await pressButton('Send now');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('returns to Sign-in', async () => {
    const agency = await createAgency();
    await launchAppAs(await agency.addStaff(), '/account');

    await confirmSignOut();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('lists what is unsent instead of signing out', async () => {
    const { phone } = await queueNoteOffline();
    await renderApp(phone, '/account');

    await confirmSignOut();

    expect(await screen.findByText('Hip is sore today')).toBeOnTheScreen();
  });

  it('discards what is unsent after a confirmation', async () => {
    const { phone } = await queueNoteOffline();
    await renderApp(phone, '/account');
    await confirmSignOut();

    await pressButton('Discard and sign out');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
