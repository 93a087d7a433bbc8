import { StyleSheet } from 'react-native';

import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { parseDocument, type DocumentLine } from '@/src/domain/clients/documentText';

import { Card } from '../shared/Card';

export const FORMATTING_HINT = 'Give headings their own line. Use dashes for lists.';

/** The plain text of a care plan or assessment, with its headings and lists styled. */
export function DocumentCard({ body }: { body: string }) {
  return (
    <Card gap="xl">
      {parseDocument(body).map(({ heading, lines }, sectionIndex) => (
        <Column key={sectionIndex} gap="xs">
          {heading !== null && (
            <Text role="heading" variant="section">
              {heading}
            </Text>
          )}
          {lines.map((line, lineIndex) => (
            <TextLine key={lineIndex} {...line} />
          ))}
        </Column>
      ))}
    </Card>
  );
}

function TextLine({ marker, label, text, startsParagraph }: DocumentLine) {
  return (
    <Row gap="xs" align="flex-start" style={startsParagraph && styles.paragraph}>
      {marker !== null && (
        <Text variant="bodyStrong" color="primary" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text flex={1}>
        {label !== null && <Text variant="bodyStrong">{label} </Text>}
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: spacing.sm },
  marker: { minWidth: spacing.lg },
});
