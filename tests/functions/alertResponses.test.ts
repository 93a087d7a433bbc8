import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { addAlert, readAlert, readNotificationsForRoute } from '@/dev/fixtures/safetyRecords';
import type { Alert } from '@/src/domain/alerts/alert';
import {
  ACKNOWLEDGE_ALERT,
  MOVE_CLIENT_PIN,
  RESOLVE_ALERT,
} from '@/src/domain/alerts/alertResponses';
import { CLIENTS } from '@/src/domain/clients/client';

import { FAILED_PRECONDITION, NOT_FOUND } from './support/refusals';
import { signInForFile } from './support/signIn';

const NOTE = 'Rang the GP';
const DOOR_POSITION = { lat: 60, lng: -1.2, accuracyM: 9, at: new Date() };

const [agency, otherAgency] = await Promise.all([createAgency(), createAgency()]);
const carer = await agency.addStaff();
const manager = await signInForFile(agency.manager);
const secondManager = await signInForFile(await agency.addStaff({ role: 'manager' }));

function addOpenAlert(): Promise<Alert> {
  return addAlert(agency, { raisedBy: carer.id });
}

function readRaiserNotifications(alert: Alert) {
  return readNotificationsForRoute(agency, carer.id, `/my-alerts/${alert.id}`);
}

async function addWrongPinAlert(overrides: Partial<Alert> = {}, targetAgency = agency) {
  const client = await targetAgency.addClient();
  const alert = await addAlert(targetAgency, {
    category: 'cannot_start',
    raisedBy: carer.id,
    clientId: client.id,
    position: DOOR_POSITION,
    createdAt: DOOR_POSITION.at,
    ...overrides,
  });
  const clientRef = targetAgency.database.getCollection(CLIENTS).doc(client.id);
  return { client, alert, readClient: async () => (await clientRef.get()).data() };
}

describe('acknowledgeAlert', () => {
  it('records who acknowledged the alert', async () => {
    const alert = await addOpenAlert();

    await manager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });

    expect(await readAlert(agency, alert.id)).toMatchObject({
      status: 'acknowledged',
      ackBy: agency.manager.id,
    });
  });

  it('notifies the raiser once', async () => {
    const alert = await addOpenAlert();

    await manager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });
    await secondManager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });

    expect(await readRaiserNotifications(alert)).toMatchObject([{ kind: 'alert_update' }]);
  });

  it('does not notify a manager who acknowledges their own alert', async () => {
    const alert = await addAlert(agency, { raisedBy: agency.manager.id });

    await manager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });

    const route = `/my-alerts/${alert.id}`;
    expect(await readNotificationsForRoute(agency, agency.manager.id, route)).toEqual([]);
  });

  it('does not reopen a resolved alert', async () => {
    const alert = await addAlert(agency, { status: 'resolved' });

    await manager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });

    expect(await readAlert(agency, alert.id)).toEqual(alert);
  });

  it("refuses another organisation's alert", async () => {
    const alert = await addAlert(otherAgency, {});

    const request = manager.callFunction(ACKNOWLEDGE_ALERT, { alertId: alert.id });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readAlert(otherAgency, alert.id)).toEqual(alert);
  });
});

describe('resolveAlert', () => {
  it('resolves and acknowledges an open alert', async () => {
    const alert = await addOpenAlert();

    await manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });

    expect(await readAlert(agency, alert.id)).toMatchObject({
      status: 'resolved',
      resolutionNote: NOTE,
      resolvedBy: agency.manager.id,
      ackBy: agency.manager.id,
    });
  });

  it("keeps another manager's acknowledgement", async () => {
    const alert = await addAlert(agency, { status: 'acknowledged', ackBy: 'other-manager' });

    await manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });

    expect(await readAlert(agency, alert.id)).toMatchObject({ ackBy: 'other-manager' });
  });

  it('notifies the raiser once for a repeated request', async () => {
    const alert = await addOpenAlert();

    await manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });
    await manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });

    expect(await readRaiserNotifications(alert)).toHaveLength(1);
  });

  it('refuses to replace the note of a resolved alert', async () => {
    const alert = await addAlert(agency, { status: 'resolved', resolutionNote: 'First note' });

    const request = manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });

    await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it("refuses another organisation's alert", async () => {
    const alert = await addAlert(otherAgency, {});

    const request = manager.callFunction(RESOLVE_ALERT, { alertId: alert.id, note: NOTE });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readAlert(otherAgency, alert.id)).toEqual(alert);
  });
});

describe('moveClientPin', () => {
  it("moves the pin and cosLat to the alert's position", async () => {
    const { alert, client, readClient } = await addWrongPinAlert();

    await manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    const movedClient = await readClient();
    expect(movedClient).toMatchObject({ lat: 60, lng: -1.2, revision: client.revision + 1 });
    expect(movedClient?.cosLat).toBeCloseTo(0.5);
  });

  it('resolves the alert', async () => {
    const { alert } = await addWrongPinAlert();

    await manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    expect(await readAlert(agency, alert.id)).toMatchObject({ status: 'resolved' });
  });

  it('moves the pin after another remedy has resolved the alert', async () => {
    const { alert, readClient } = await addWrongPinAlert({ status: 'resolved' });

    await manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    expect(await readClient()).toMatchObject({ lat: 60, lng: -1.2 });
  });

  it('keeps the resolutionNote of a resolved alert', async () => {
    const resolutionNote = 'Attendance was recorded';
    const { alert } = await addWrongPinAlert({ status: 'resolved', resolutionNote });

    await manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    expect(await readAlert(agency, alert.id)).toMatchObject({ resolutionNote });
  });

  it('refuses an inaccurate position', async () => {
    const { alert } = await addWrongPinAlert({ position: { ...DOOR_POSITION, accuracyM: 400 } });

    const request = manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it("refuses another organisation's alert", async () => {
    const { alert, client, readClient } = await addWrongPinAlert({}, otherAgency);

    const request = manager.callFunction(MOVE_CLIENT_PIN, { alertId: alert.id });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readClient()).toEqual(client);
  });
});
