import { ROLE_LABELS, type DirectoryEntry, type Staff } from '../staff/staff';
import { sortByName } from '../text/search';
import {
  getDirectConversationId,
  getManagementConversationId,
  type Conversation,
} from './conversation';
import { MANAGEMENT_TITLE } from './describeConversation';

interface Recipient {
  conversationId: string;
  label: string;
  description: string;
  /** Undefined for Management. */
  colleague?: DirectoryEntry;
}

/**
 * Lists whom `viewer` can write to, by name. A manager gets the conversations of one `kind`. A carer
 * gets Management and then every direct conversation, whatever `kind` is.
 */
export function listRecipients(
  directory: readonly DirectoryEntry[],
  viewer: Pick<Staff, 'id' | 'role'>,
  kind: Conversation['kind'],
): Recipient[] {
  const colleagues = directory.filter(({ id, active }) => active && id !== viewer.id);
  const directRecipients = sortByName(colleagues, ({ displayName }) => displayName).map(
    (colleague) => ({
      conversationId: getDirectConversationId(viewer.id, colleague.id),
      label: colleague.displayName,
      description: ROLE_LABELS[colleague.role],
      colleague,
    }),
  );

  if (viewer.role === 'carer') {
    const conversationId = getManagementConversationId(viewer.id);
    return [
      { conversationId, label: MANAGEMENT_TITLE, description: 'All managers' },
      ...directRecipients,
    ];
  }
  if (kind === 'direct') return directRecipients;

  return directRecipients
    .filter(({ colleague }) => colleague.role === 'carer')
    .map((recipient) => ({
      ...recipient,
      conversationId: getManagementConversationId(recipient.colleague.id),
    }));
}
