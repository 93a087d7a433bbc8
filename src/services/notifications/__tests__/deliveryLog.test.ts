import { describe, expect, it } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { openDeliveryLog } from '../deliveryLog';
import { buildNotification } from './buildNotification';

const EARLIER = buildNotification({ id: 'earlier', createdAt: new Date('2027-01-12T10:00Z') });
const LATER = buildNotification({ id: 'later', createdAt: new Date('2027-01-12T10:01Z') });
const SOS = buildNotification({ ...EARLIER, kind: 'sos', route: '/alerts/sos' });
const SOS_REMINDER = buildNotification({ ...LATER, kind: 'sos', route: SOS.route });

async function createLog() {
  const device = createFakeDevice();
  const storage = await openEncryptedStore(device, 'manager');
  return { device, storage, log: await openDeliveryLog(storage) };
}

describe('claimNotifications', () => {
  it('returns none of the notifications that exist at sign-in', async () => {
    const { log } = await createLog();

    expect(log.claimNotifications([EARLIER])).toEqual([]);
  });

  it('returns new notifications oldest first', async () => {
    const { log } = await createLog();
    log.claimNotifications([]);

    expect(log.claimNotifications([LATER, EARLIER])).toEqual([EARLIER, LATER]);
  });

  it('returns a notification that becomes visible after a newer one', async () => {
    const { log } = await createLog();
    log.claimNotifications([LATER]);

    expect(log.claimNotifications([LATER, EARLIER])).toEqual([EARLIER]);
  });

  it('returns a notification again after the server overwrites it', async () => {
    const { log } = await createLog();
    const overwritten = { ...LATER, id: EARLIER.id };
    log.claimNotifications([EARLIER]);

    expect(log.claimNotifications([overwritten])).toEqual([overwritten]);
  });

  it('returns only the missed notifications after a restart', async () => {
    const { log, storage } = await createLog();
    log.claimNotifications([EARLIER]);
    await log.stop();

    const reopenedLog = await openDeliveryLog(storage);

    expect(reopenedLog.claimNotifications([LATER, EARLIER])).toEqual([LATER]);
  });

  it('returns one notification per SOS from a backlog of reminders', async () => {
    const { log } = await createLog();
    log.claimNotifications([]);

    expect(log.claimNotifications([SOS_REMINDER, SOS])).toEqual([SOS]);
  });

  it('returns a reminder that arrives after its SOS was delivered', async () => {
    const { log } = await createLog();
    log.claimNotifications([]);
    log.claimNotifications([SOS]);

    expect(log.claimNotifications([SOS_REMINDER, SOS])).toEqual([SOS_REMINDER]);
  });

  it('returns a notification once with storage full', async () => {
    const { device, log } = await createLog();
    device.keyValueStore.setCapacityBytes(0);
    log.claimNotifications([]);

    const claims = [log.claimNotifications([LATER]), log.claimNotifications([LATER])];

    expect(claims).toEqual([[LATER], []]);
  });
});
