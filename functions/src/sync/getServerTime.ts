import { GET_SERVER_TIME } from '@/src/domain/sync/clockOffset';

import { createSignedInCallable } from '../shared/callable';

export const getServerTime = createSignedInCallable(GET_SERVER_TIME, () =>
  Promise.resolve({ serverTime: new Date() }),
);
