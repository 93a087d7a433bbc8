import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { ListItem } from './ListItem';
import { ProgressBar } from './ProgressBar';

export function ProgressCard({
  title,
  detail,
  progress,
}: {
  title: string;
  detail: string;
  progress: number;
}) {
  return (
    <Card>
      <ListItem
        isCompact
        leading={<IconCircle icon="file-lines" tone="info" />}
        title={title}
        subtitle={detail}
      />
      <ProgressBar label={title} progress={progress} />
    </Card>
  );
}
