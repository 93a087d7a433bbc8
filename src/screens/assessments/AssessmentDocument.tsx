import type { ReactNode } from 'react';

import { DocumentCard } from '@/src/components/documents/DocumentCard';
import { Chip } from '@/src/components/shared/Chip';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Assessment } from '@/src/domain/clients/assessment';
import { formatDateWithYear } from '@/src/domain/time/format';

interface AssessmentDocumentProps {
  assessment: Assessment;
  /** Shown beside the date. */
  chip?: ReactNode;
}

export function AssessmentDocument({ assessment, chip }: AssessmentDocumentProps) {
  return (
    <>
      <Text role="heading" variant="title">
        {assessment.title}
      </Text>
      <Row gap="sm" wrap>
        <Chip tone="purple" label={`Completed ${formatDateWithYear(assessment.completedAt)}`} />
        {chip}
      </Row>
      {assessment.archived && (
        <InlineMessage icon="box-archive" message="Archived. Carers don’t see this assessment." />
      )}
      <DocumentCard body={assessment.body} />
    </>
  );
}
