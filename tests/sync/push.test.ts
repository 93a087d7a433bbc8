import { describe, expect, it, onTestFinished } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { notifyStaff } from '@/functions/src/notifications/notify';
import { createBackgroundTaskHandlers } from '@/src/services/session/backgroundTasks';

function notifyManager({ database, manager }: Agency, id: string): Promise<void> {
  return notifyStaff(database, [manager.id], {
    id,
    kind: 'alert',
    title: 'Alert',
    body: '',
    route: '/alerts',
  });
}

/** Signs the manager in, and waits until the delivery log has recorded what already exists. */
async function openManagerPhone(agency: Agency, clockOffsetMs = 0): Promise<Phone> {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  phone.device.clock.setOffsetMs(clockOffsetMs);
  await phone.signIn(agency.manager);
  await phone.device.pushGateway.pollNotifications();
  await phone.waitForListeners();
  return phone;
}

function getDeliveredIds(phone: Phone): string[] {
  return phone.device.pushGateway.getSentNotifications().map(({ id }) => id);
}

describe('the Firestore push gateway', () => {
  it('delivers to a phone whose clock is a day fast', async () => {
    const agency = await createAgency();
    const phone = await openManagerPhone(agency, 24 * 3_600_000);

    await notifyManager(agency, 'new');

    await expect.poll(() => getDeliveredIds(phone)).toEqual(['new']);
  });

  it('does not replay notifications from before sign-in', async () => {
    const agency = await createAgency();
    await notifyManager(agency, 'old');
    const phone = await openManagerPhone(agency);

    await notifyManager(agency, 'new');

    await expect.poll(() => getDeliveredIds(phone)).toEqual(['new']);
  });

  it('delivers only the missed notifications after a restart', async () => {
    const agency = await createAgency();
    const phone = await openManagerPhone(agency);
    await notifyManager(agency, 'delivered');
    await waitUntil(() => getDeliveredIds(phone).length === 1);
    await phone.getProcess().sessionManager.stop();
    await notifyManager(agency, 'missed');

    await phone.restart();

    await expect.poll(() => getDeliveredIds(phone)).toEqual(['delivered', 'missed']);
  });

  it('has delivered a notification once by the end of a background poll', async () => {
    const agency = await createAgency();
    const phone = await openManagerPhone(agency);
    const { services, sessionManager } = phone.getProcess();
    phone.network.setMode('stalled');
    await notifyManager(agency, 'missed');
    phone.network.setMode('connected');

    await createBackgroundTaskHandlers(services, sessionManager).handlePoll();

    expect(getDeliveredIds(phone)).toEqual(['missed']);
  });
});
