import { describe, expect, it } from 'vitest';

import { createFakeDevice, type FakeDevice } from '@/dev/fakes/fakeDevice';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { openDeliveryLog } from '../deliveryLog';
import { startNotificationPresenter } from '../notificationPresenter';
import { buildNotification } from './buildNotification';

const MESSAGE = buildNotification();

async function createDeviceAtRoute(
  route: string,
  { isSosOngoing = false } = {},
): Promise<FakeDevice> {
  const device = createFakeDevice();
  const deliveryLog = await openDeliveryLog(await openEncryptedStore(device, 'manager'));
  const recipient = { orgId: 'org', staffId: 'manager', deliveryLog };
  startNotificationPresenter(device, recipient, () => isSosOngoing).setVisibleRoute(route);
  return device;
}

describe('NotificationPresenter', () => {
  it('does not show a message whose conversation is on screen', async () => {
    const device = await createDeviceAtRoute(MESSAGE.route);

    await device.pushGateway.deliverNotification(MESSAGE);

    expect(device.localNotifications.getShownNotifications()).toEqual([]);
  });

  it('shows that message while the app is in the background', async () => {
    const device = await createDeviceAtRoute(MESSAGE.route);
    device.appLifecycle.setState('background');

    await device.pushGateway.deliverNotification(MESSAGE);

    expect(device.localNotifications.getShownNotifications()).toMatchObject([{ id: MESSAGE.id }]);
  });

  it.each([true, false])('sets isSilent to isSosOngoing %s', async (isSosOngoing) => {
    const device = await createDeviceAtRoute('/today', { isSosOngoing });

    await device.pushGateway.deliverNotification(MESSAGE);

    expect(device.localNotifications.getShownNotifications()).toMatchObject([
      { isSilent: isSosOngoing },
    ]);
  });

  it('shows an SOS reminder although its alert is on screen', async () => {
    const device = await createDeviceAtRoute('/alerts/1');

    await device.pushGateway.deliverNotification(
      buildNotification({ kind: 'sos', route: '/alerts/1' }),
    );

    expect(device.localNotifications.getShownNotifications()).toHaveLength(1);
  });
});
