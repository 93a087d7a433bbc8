import { useState } from 'react';

import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';

/** Selects some of `carers` by id, so that an open sheet follows their new positions. */
export function useCarerSelection(carers: readonly ActiveCarer[] = []) {
  const [staffIds, selectCarers] = useState<string[]>([]);
  const selectedCarers = carers.filter((carer) => staffIds.includes(carer.staffId));
  // Otherwise the sheet of a carer whose shift has ended would open again with their next shift.
  if (staffIds.length > 0 && selectedCarers.length === 0) selectCarers([]);
  return { selectedCarers, selectCarers };
}
