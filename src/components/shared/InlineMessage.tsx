import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { fontFamilies, radius, sizes } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { useTheme } from '@/src/design-system/useTheme';

import type { LabeledAction } from './Button';
import { ErrorAnnouncement } from './ErrorAnnouncement';
import { getToneIcon } from './getToneIcon';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { Touchable } from './Touchable';

interface InlineMessageProps {
  /** Names what `message` is about. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function InlineMessage({
  title,
  message,
  tone = 'neutral',
  icon = getToneIcon(tone),
  action,
}: InlineMessageProps) {
  const { tones } = useTheme();
  const isPinned = use(IsPinnedContext);
  const Container = useIsLargeText() && !isPinned ? Column : Row;
  return (
    <Container style={[styles.container, { backgroundColor: tones[tone].tint }]}>
      <Row style={styles.message}>
        <Icon name={icon} size="small" tone={tone} />
        <Column style={styles.text}>
          {title !== undefined && (
            <Text variant="message" tone={tone} style={styles.strongText}>
              {title}
            </Text>
          )}
          <Text
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite"
            variant="message"
            tone={tone}
          >
            {message}
          </Text>
        </Column>
        {tone === 'danger' && <ErrorAnnouncement message={message} />}
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="message" tone={tone} align="right" style={styles.strongText}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, borderRadius: radius.input },
  message: { flexGrow: 1, flexShrink: 1, gap: 10, paddingVertical: 11 },
  text: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: 10,
  },
  strongText: { fontFamily: fontFamilies.extraBold },
});
