import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { ErrorAnnouncement } from '@/src/components/shared/ErrorAnnouncement';
import { useSession } from '@/src/context/SessionContext';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Message } from '@/src/domain/messages/message';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';

export function RejectedMessageActions({ message }: { message: Message }) {
  const { id, conversationId, body } = message;
  const { sync } = useSession();
  const dispatchAction = useDispatchAction();
  const confirm = useConfirm();

  async function resendMessage(): Promise<void> {
    const action = await dispatchAction({ kind: 'sendMessage', payload: { conversationId, body } });
    if (action) await sync.dismissRejectedActions([id]);
  }

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: 'It was not sent, and it will be removed from this phone.',
      confirmLabel: 'Discard message',
      isDestructive: true,
    });
    if (isConfirmed) await sync.dismissRejectedActions([id]);
  }

  return (
    <Column align="flex-end">
      <Row gap="xs">
        <Icon name="circle-exclamation" size="tiny" tone="danger" />
        <Text role="alert" aria-live="polite" variant="meta" tone="danger">
          Not sent
        </Text>
        <ErrorAnnouncement message="Message not sent" />
      </Row>
      <Row gap="lg" justify="flex-end" wrap>
        <Button variant="dangerText" label="Discard" onPress={discardMessage} />
        <Button variant="text" label="Send again" onPress={resendMessage} />
      </Row>
    </Column>
  );
}
