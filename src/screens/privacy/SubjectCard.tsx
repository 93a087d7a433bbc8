import { Avatar } from '@/src/components/shared/Avatar';
import { Card } from '@/src/components/shared/Card';
import { ListItem } from '@/src/components/shared/ListItem';

interface SubjectCardProps {
  name: string;
  /** Distinguishes people who have the same name. */
  detail: string;
}

export function SubjectCard({ name, detail }: SubjectCardProps) {
  return (
    <Card>
      <ListItem isCompact leading={<Avatar name={name} />} title={name} subtitle={detail} />
    </Card>
  );
}
