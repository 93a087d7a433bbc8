import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '@/src/domain/schema/callable';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });
