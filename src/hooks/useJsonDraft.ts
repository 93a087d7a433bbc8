import type * as z from 'zod';

import { useDraft } from './useDraft';

/** `useDraft` for several fields that must be stored together. Null means that there is no draft. */
export function useJsonDraft<Draft>(
  name: string,
  schema: z.ZodType<Draft>,
): [draft: Draft | null, setDraft: (draft: Draft | null) => void] {
  const [json, setJson] = useDraft(name);
  return [
    json === '' ? null : schema.parse(JSON.parse(json)),
    (draft) => setJson(draft === null ? '' : JSON.stringify(draft)),
  ];
}
