import { isActiveManager, ROLE_LABELS, type DirectoryEntry } from '../staff/staff';
import type { Table } from '../sync/records';
import { formatCount } from '../text/format';
import type { ConversationKey } from './conversation';

export const MANAGEMENT_TITLE = 'Management';

interface ConversationDescription {
  title: string;
  subtitle: string;
  /** A sentence that says who can read the messages. */
  audience: string;
  /** The other member. Undefined in the viewer's own Management conversation. */
  colleague?: DirectoryEntry;
}

export function describeConversation(
  { kind, memberIds }: ConversationKey,
  viewerId: string,
  directory: Table<DirectoryEntry>,
): ConversationDescription {
  const colleagueId = memberIds.find((memberId) => memberId !== viewerId);
  if (!colleagueId) {
    return {
      title: MANAGEMENT_TITLE,
      subtitle: formatManagerNames(directory),
      audience:
        'Every manager can read and answer these messages. For anything urgent, raise an alert.',
    };
  }

  const colleague = directory[colleagueId];
  const title = colleague?.displayName ?? 'A colleague';
  if (kind === 'management') {
    const audience = `${title} and every manager can read these messages.`;
    return { title, subtitle: 'Shared with all managers', audience, colleague };
  }
  return {
    title,
    subtitle: colleague ? `${ROLE_LABELS[colleague.role]} · private` : 'Private',
    audience: `These messages are between you and ${title}.`,
    colleague,
  };
}

/** "Priya Shah", "Helen Marsh and Priya Shah" or "Helen Marsh and 2 others". */
function formatManagerNames(directory: Table<DirectoryEntry>): string {
  const names = Object.values(directory)
    .filter(isActiveManager)
    .map(({ displayName }) => displayName)
    .sort();
  const parts = names.length > 2 ? [names[0], formatCount(names.length - 1, 'other')] : names;
  return parts.join(' and ');
}
