import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type * as z from 'zod';

import type { CallableDefinition, RefusalDetails } from '@/src/domain/schema/callable';
import { mergeEdits, type FieldGroup } from '@/src/domain/schema/mergeEdits';
import { NEW_RECORD_REVISION, type Revisioned } from '@/src/domain/schema/revision';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { useDiscardWarning } from '../form/useDiscardWarning';
import { useConfirm } from '../shared/ConfirmDialog';
import { useSnackbar } from '../shared/Snackbar';

type SaveRequest<Values> = Values & { revision: number };

interface SaveRecordOptions<Values> {
  callable: CallableDefinition<z.ZodType<SaveRequest<NoInfer<Values>>>, z.ZodType>;
  /** Must cover every field that the form edits. */
  fieldGroups: readonly FieldGroup<Values>[];
  /** The live record, or null in a form that creates one. */
  stored: (NoInfer<Values> & Revisioned) | null;
  /** While it is true, leaving the screen asks for confirmation. */
  isDirty: boolean;
  successMessage: string;
  /** Leaves the form. It is not called if the user has already left. */
  onSaved: () => void;
}

interface SaveRecordState<Values> {
  /** Resolves to the server's refusal, or to null if there was none. */
  saveRecord: (values: Values) => Promise<RefusalDetails | null>;
  failure: RefusalDetails | null;
}

/**
 * Saves a form's values together with any edits that were stored after the form was opened. If both
 * changed the same field, the user sees the stored value and decides whether to replace it.
 */
export function useSaveRecord<Values extends object>({
  callable,
  fieldGroups,
  stored,
  isDirty,
  successMessage,
  onSaved,
}: SaveRecordOptions<Values>): SaveRecordState<Values> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getStaffName = useGetStaffName();
  const allowLeaving = useDiscardWarning(isDirty);
  const { sendRequest, failure } = useCallable(callable);
  const [base] = useState(stored);

  /** Returns null if the user declines to replace a conflicting edit. */
  async function prepareRequest(local: Values): Promise<SaveRequest<Values> | null> {
    if (!base || !stored) return { ...local, revision: NEW_RECORD_REVISION };

    const { merged, conflicts } = mergeEdits<Values>({ base, local, remote: stored }, fieldGroups);
    const request = { ...merged, revision: stored.revision };
    if (conflicts.length === 0) return request;

    const editorName = stored.updatedBy ? getStaffName(stored.updatedBy) : 'Someone else';
    const storedValues = conflicts.map(
      ({ label, formatValue }) => `${label}: ${formatValue(stored) || 'None'}`,
    );
    const isConfirmed = await confirm({
      title: 'Replace their change?',
      message: [`While you were editing, ${editorName} saved:`, ...storedValues].join('\n\n'),
      confirmLabel: 'Save mine',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed ? request : null;
  }

  async function saveRecord(values: Values): Promise<RefusalDetails | null> {
    const request = await prepareRequest(values);
    if (!request) return null;

    const result = await sendRequest(request);
    if (!result.isSuccess) return result.failure;

    showSnackbar({ message: successMessage });
    allowLeaving();
    if (navigation.isFocused()) onSaved();
    return null;
  }

  return { saveRecord, failure };
}
