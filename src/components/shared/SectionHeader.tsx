import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';

import { Button, type LabeledAction } from './Button';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row gap="xs" justify="space-between" wrap>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail ? <Text variant="meta">{detail}</Text> : null}
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}
