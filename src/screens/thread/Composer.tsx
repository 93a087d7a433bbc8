import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { ErrorAnnouncement } from '@/src/components/shared/ErrorAnnouncement';
import { IconButton } from '@/src/components/shared/IconButton';
import { playSuccessHaptic } from '@/src/design-system/haptics';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { MAX_MESSAGE_LENGTH } from '@/src/domain/messages/message';
import { formatCount, formatNumber } from '@/src/domain/text/format';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useDraft } from '@/src/hooks/useDraft';

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 200;

export function Composer({ conversationId }: { conversationId: string }) {
  const dispatchAction = useDispatchAction();
  const [text, setText] = useDraft(`message/${conversationId}`);
  const body = text.trim();
  const remainingCount = MAX_MESSAGE_LENGTH - body.length;

  async function sendMessage(): Promise<void> {
    // Clearing after the dispatch would erase whatever is typed while it runs.
    setText('');
    const action = await dispatchAction({ kind: 'sendMessage', payload: { conversationId, body } });
    if (action) playSuccessHaptic();
    else setText(text);
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && <LengthCounter remainingCount={remainingCount} />}
      <Row gap="sm" align="flex-end">
        <Column flex={1}>
          <LabeledTextInput
            multiline
            isCompact
            isPill
            isLabelHidden
            label="Message"
            placeholder="Message"
            value={text}
            onChangeText={setText}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={body === '' || remainingCount < 0}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

function LengthCounter({ remainingCount }: { remainingCount: number }) {
  if (remainingCount >= 0)
    return <Text variant="meta">{formatCount(remainingCount, 'character')} left</Text>;

  return (
    <>
      <Text role="alert" aria-live="polite" variant="meta" tone="danger">
        Too long by {formatNumber(-remainingCount)}. The limit is{' '}
        {formatCount(MAX_MESSAGE_LENGTH, 'character')}.
      </Text>
      <ErrorAnnouncement message="Message too long" />
    </>
  );
}
