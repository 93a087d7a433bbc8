import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { ProgressBar } from '@/src/components/shared/ProgressBar';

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
