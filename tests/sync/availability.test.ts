import { expect, it } from 'vitest';

import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { getEntities } from '@/functions/src/shared/snapshots';
import { AVAILABILITY } from '@/src/domain/availability/availability';
import { addLocalDays, toLocalDate } from '@/src/domain/time/zonedTime';

import { createOfflineScenario, reconnectAndDrain } from './support/syncScenario';

it('stores the future dates of weekly availability that syncs after its first date', async () => {
  const { agency, carer, phone } = await createOfflineScenario();
  const today = toLocalDate(new Date(), agency.organisation.timeZone);
  const entries = [-3, 4, 11].map((dayOffset) =>
    buildAvailability({
      staffId: carer.id,
      date: addLocalDays(today, dayOffset),
      kind: 'available',
    }),
  );
  await phone.getSession().sync.dispatchAction({ kind: 'saveAvailability', payload: { entries } });

  await reconnectAndDrain(phone);

  const storedEntries = await agency.database.getCollection(AVAILABILITY).orderBy('date').get();
  expect(getEntities(storedEntries)).toEqual(entries.slice(1));
});
