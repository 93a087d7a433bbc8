import { upperFirst } from 'es-toolkit/string/upperFirst';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { spacing } from '@/src/design-system/tokens';
import { getConcernLevel } from '@/src/domain/logs/healthConcern';
import type { LogEntry } from '@/src/domain/logs/logEntries';
import { formatLogValue, LOG_TYPE_LABELS } from '@/src/domain/logs/observationLog';
import { preventLineBreaks } from '@/src/domain/text/format';
import { useFormatByline } from '@/src/hooks/useFormatByline';
import { useIsActionPending } from '@/src/hooks/useSyncState';

import { Chip } from '../shared/Chip';
import { IconButton } from '../shared/IconButton';
import { IconCircle } from '../shared/IconCircle';
import { QueuedMarker } from '../sync/QueuedMarker';
import { LOG_ICONS } from './logAppearance';

interface LogListItemProps {
  entry: LogEntry;
  /** Shows a button for marking the log "Entered in error", unless it already is. */
  onCorrect?: () => void;
}

export function LogListItem({ entry: { log, correction }, onCorrect }: LogListItemProps) {
  const formatByline = useFormatByline();
  const isQueued = useIsActionPending((correction ?? log).id);
  const { type, value, text } = log;
  const label = LOG_TYPE_LABELS[type];
  const title =
    value === null ? null : `${label} ${preventLineBreaks(formatLogValue(type, value))}`;
  const concernLevel = value === null || correction ? null : getConcernLevel(type, value);
  const textAppearance = correction && ({ color: 'muted', style: styles.struckOut } as const);

  function getTone(): Tone {
    if (correction) return 'neutral';
    return concernLevel ? 'warning' : 'teal';
  }

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {type === 'pain' ? (
        <IconCircle tone={getTone()} text={String(value)} />
      ) : (
        <IconCircle tone={getTone()} icon={LOG_ICONS[type]} />
      )}
      <Column accessible flex={1} gap="xs">
        <Column>
          {title !== null && (
            <Row gap="sm" wrap>
              <Text variant="bodyStrong" {...textAppearance}>
                {title}
              </Text>
              {concernLevel && <Chip tone="warning" label={upperFirst(concernLevel)} />}
            </Row>
          )}
          {text !== null && <Text {...textAppearance}>{text}</Text>}
          <Text variant="meta">{formatByline(log)}</Text>
        </Column>
        {correction && (
          <Column>
            <Text variant="metaStrong" tone="danger">
              {correction.text ? `Entered in error: ${correction.text}` : 'Entered in error'}
            </Text>
            <Text variant="meta">{formatByline(correction)}</Text>
          </Column>
        )}
        {isQueued && <QueuedMarker />}
      </Column>
      {onCorrect && !correction && (
        <Column style={styles.options}>
          <IconButton
            variant="plain"
            icon="ellipsis"
            label={`Options for ${title ?? label}, ${formatByline(log)}`}
            onPress={onCorrect}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  struckOut: { textDecorationLine: 'line-through' },
  // The touch target extends into the padding, so the button does not enlarge the row.
  options: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
});
