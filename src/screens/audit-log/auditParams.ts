import * as z from 'zod';

import { auditCategorySchema } from '@/src/domain/audit/auditEvent';
import { idSchema, localDateSchema } from '@/src/domain/schema/fields';

/** The route parameters that filter the audit log. A malformed one is ignored. */
export const auditParamsSchema = z.object({
  category: auditCategorySchema.optional().catch(undefined),
  actorId: idSchema.optional().catch(undefined),
  clientId: idSchema.optional().catch(undefined),
  date: localDateSchema.optional().catch(undefined),
});
export type AuditParams = z.infer<typeof auditParamsSchema>;
