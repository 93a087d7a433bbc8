import { useState } from 'react';

import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useConfirmDiscard } from '@/src/components/shared/useConfirmDiscard';
import { Row } from '@/src/design-system/layout';
import { LOG_INPUT_SCHEMAS } from '@/src/domain/logs/logInput';
import type { Visit } from '@/src/domain/visits/visit';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useDraft } from '@/src/hooks/useDraft';
import { useRecord } from '@/src/hooks/useRecords';
import { getEndNoteDraftName } from '@/src/services/storage/visitDrafts';

/** Offers the draft of `EndVisitSheet` as a note log, once the visit is no longer in progress. */
export function UnsavedEndNote({ visitId }: { visitId: string }) {
  const dispatchAction = useDispatchAction();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const visit = useRecord('visits', visitId);
  const [text, setText] = useDraft(getEndNoteDraftName(visitId));
  // `EndVisitSheet` clears the draft only after the visit is completed with that note.
  const [isVisible, setIsVisible] = useState(text.trim() !== '' && text.trim() !== visit?.note);
  if (!isVisible) return null;

  const error = LOG_INPUT_SCHEMAS.note.safeParse({ text }).error?.issues[0]?.message;

  function clearDraft(): void {
    setText('');
    setIsVisible(false);
  }

  async function saveNote({ clientId }: Visit): Promise<void> {
    const input = LOG_INPUT_SCHEMAS.note.parse({ text });
    const action = await dispatchAction({
      kind: 'recordLog',
      payload: { ...input, type: 'note', clientId, visitId, correctsLogId: null },
    });
    if (!action) return;
    clearDraft();
    showSnackbar({ message: 'Note saved' });
  }

  async function discardNote(): Promise<void> {
    if (await confirmDiscard()) clearDraft();
  }

  return (
    <Card>
      <InlineMessage tone="warning" icon="pen" message="Your note is not saved yet." />
      <LabeledTextInput
        multiline
        label="Note for the next carer"
        hint={visit ? undefined : 'Copy it into a message to Management.'}
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Row gap="sm" wrap>
        <Button variant="secondary" label="Discard" onPress={discardNote} />
        {visit && (
          <Button
            isExpanded
            label="Save as a note"
            isDisabled={error !== undefined}
            onPress={() => saveNote(visit)}
          />
        )}
      </Row>
    </Card>
  );
}
