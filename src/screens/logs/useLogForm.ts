import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import {
  LOG_INPUT_SCHEMAS,
  logFieldsSchema,
  type LogFields,
  type LogInput,
} from '@/src/domain/logs/logInput';
import type { LogType } from '@/src/domain/logs/observationLog';
import { useJsonDraft } from '@/src/hooks/useJsonDraft';
import { getLogDraftName, getUnsavedLogTypes } from '@/src/services/storage/visitDrafts';

import { DEFAULT_LOG_TYPE } from './LogTypeControl';

const EMPTY_FIELDS: LogFields = { value: '', text: '' };

export interface FieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export interface LogForm {
  type: LogType;
  selectType: (type: LogType) => void;
  valueField: FieldBinding;
  textField: FieldBinding;
  hasError: boolean;
  /** Returns the parsed fields, or null after showing their errors. */
  validateFields: () => LogInput | null;
  clearFields: () => void;
  getUnsavedTypes: () => LogType[];
}

/** The state of the log form. Each type has its own draft, and the form opens on an unsaved one. */
export function useLogForm(visitId: string): LogForm {
  const { drafts } = useSession();
  const getUnsavedTypes = () => getUnsavedLogTypes(drafts, visitId);
  const [type, setType] = useState(() => getUnsavedTypes()[0] ?? DEFAULT_LOG_TYPE);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [draft, setDraft] = useJsonDraft(getLogDraftName(visitId, type), logFieldsSchema);

  const fields = draft ?? EMPTY_FIELDS;
  const result = LOG_INPUT_SCHEMAS[type].safeParse(fields);
  // "3" may be the start of "37.5", so until Save only an excess is reported.
  const issues = (result.error?.issues ?? []).filter(
    ({ code }) => isSubmitted || code === 'too_big',
  );

  function bindField(name: keyof LogFields): FieldBinding {
    return {
      value: fields[name],
      error: issues.find(({ path }) => path[0] === name)?.message,
      onChangeText: (text) => {
        const nextFields = { ...fields, [name]: text };
        setDraft(isEqual(nextFields, EMPTY_FIELDS) ? null : nextFields);
      },
    };
  }

  return {
    type,
    selectType: (nextType) => {
      setType(nextType);
      setIsSubmitted(false);
    },
    valueField: bindField('value'),
    textField: bindField('text'),
    hasError: issues.length > 0,
    validateFields: () => {
      setIsSubmitted(!result.success);
      if (!result.success) playErrorHaptic();
      return result.data ?? null;
    },
    clearFields: () => setDraft(null),
    getUnsavedTypes,
  };
}
