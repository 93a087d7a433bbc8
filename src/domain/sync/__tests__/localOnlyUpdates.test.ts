import { describe, expect, it } from 'vitest';

import { buildAction, buildVisit } from '@/dev/fixtures/builders';
import { buildNoteRequest } from '@/dev/fixtures/requests';

import { listLocalOnlyUpdates } from '../localOnlyUpdates';
import type { RejectedAction } from '../rejection';

const note = buildAction(buildNoteRequest(buildVisit(), 'Hip is sore today'));

describe('listLocalOnlyUpdates', () => {
  it('includes a pending log', () => {
    const updates = listLocalOnlyUpdates({ pendingActions: [note], rejectedActions: [] });

    expect(updates).toEqual([{ action: note }]);
  });

  it('omits a pending read receipt', () => {
    const action = buildAction({
      kind: 'markConversationRead',
      payload: { conversationId: 'management_carer', readUpTo: new Date() },
    });

    const updates = listLocalOnlyUpdates({ pendingActions: [action], rejectedActions: [] });

    expect(updates).toEqual([]);
  });

  it('includes a rejected message', () => {
    const action = buildAction({
      kind: 'sendMessage',
      payload: { conversationId: 'management_carer', body: 'Can I swap Friday?' },
    });
    const rejection: RejectedAction = { action, reason: 'not_allowed' };

    const updates = listLocalOnlyUpdates({ pendingActions: [], rejectedActions: [rejection] });

    expect(updates).toEqual([rejection]);
  });

  it('omits a rejected log, whose payload is in its receipt', () => {
    const rejection: RejectedAction = { action: note, reason: 'not_allowed' };

    const updates = listLocalOnlyUpdates({ pendingActions: [], rejectedActions: [rejection] });

    expect(updates).toEqual([]);
  });
});
