import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import type { Assessment } from '@/src/domain/clients/assessment';
import { formatDateWithYear } from '@/src/domain/time/format';

export function AssessmentListItem({
  assessment,
  onPress,
}: {
  assessment: Assessment;
  onPress: () => void;
}) {
  return (
    <ListItem
      leading={<IconCircle icon="file-shield" tone={assessment.archived ? 'neutral' : 'purple'} />}
      title={assessment.title}
      subtitle={`Completed ${formatDateWithYear(assessment.completedAt)}`}
      onPress={onPress}
    />
  );
}
