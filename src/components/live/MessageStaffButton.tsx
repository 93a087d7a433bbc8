import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { useSession } from '@/src/context/SessionContext';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { useRecord } from '@/src/hooks/useRecords';

import { Button } from '../shared/Button';

interface MessageStaffButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'isCompact' | 'isExpanded'
> {
  staffId: string;
}

/** Opens a carer's conversation with management, or the direct one with another manager. */
export function MessageStaffButton({ staffId, ...buttonProps }: MessageStaffButtonProps) {
  const ownStaffId = useSession().staffId;
  const role = useRecord('staffDirectory', staffId)?.role;
  if (staffId === ownStaffId) return null;

  const conversationId =
    role === 'manager'
      ? getDirectConversationId(ownStaffId, staffId)
      : getManagementConversationId(staffId);
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon="comment"
      label="Message"
      onPress={() => router.push(`/conversations/${conversationId}`)}
    />
  );
}
