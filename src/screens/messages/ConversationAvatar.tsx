import { Avatar } from '@/src/components/shared/Avatar';
import { IconCircle } from '@/src/components/shared/IconCircle';
import type { DirectoryEntry } from '@/src/domain/staff/staff';

/** Shows the initials of `colleague`, or the Management icon if there is none. */
export function ConversationAvatar({ colleague }: { colleague: DirectoryEntry | undefined }) {
  return colleague ? (
    <Avatar name={colleague.displayName} />
  ) : (
    <IconCircle icon="users" size="large" />
  );
}
