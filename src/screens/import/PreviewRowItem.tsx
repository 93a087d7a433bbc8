import { Chip } from '@/src/components/shared/Chip';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { FittedText } from '@/src/design-system/FittedText';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import {
  isPinNeeded,
  type CellError,
  type NewRow,
  type PreviewRow,
} from '@/src/domain/imports/importPreview';

export function PreviewRowItem({ row }: { row: PreviewRow }) {
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.row}>
      <RowHeading row={row} />
      <Column gap="sm">
        {row.status === 'new' && <NewRowDetails row={row} />}
        {row.status === 'skipped' && <Text variant="meta">{row.reason}</Text>}
        {row.status === 'invalid' &&
          row.errors.map((error) => <CellErrorDetails key={error.column} error={error} />)}
      </Column>
    </Column>
  );
}

function RowHeading({ row }: { row: PreviewRow }) {
  const isLargeText = useIsLargeText();
  const rowLabel = <Text variant="label">Row {row.rowNumber}</Text>;
  return (
    <Row gap="sm" align="baseline">
      <Column flex={1}>
        {isLargeText && rowLabel}
        <FittedText variant="bodyStrong">{row.title}</FittedText>
      </Column>
      {!isLargeText && rowLabel}
    </Row>
  );
}

function NewRowDetails({ row }: { row: NewRow }) {
  return (
    <>
      <FittedText variant="meta">{row.summary}</FittedText>
      {isPinNeeded(row.record) && (
        <Row>
          <Chip tone="warning" icon="location-dot" label="Needs a pin" />
        </Row>
      )}
      {row.warnings.map((warning) => (
        <InlineMessage key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}

function CellErrorDetails({ error }: { error: CellError }) {
  const styles = useStyles();
  return (
    <Column padding="md" style={styles.error}>
      <Text variant="caption" tone="danger">
        {error.column}
      </Text>
      <Text variant="bodyStrong">{error.text ? `“${error.text}”` : 'Empty'}</Text>
      <Text variant="meta" tone="danger">
        {error.message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { paddingVertical: spacing.md },
  error: { borderRadius: radius.input, backgroundColor: tones.danger.tint },
}));
