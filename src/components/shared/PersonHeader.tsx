import type { ReactNode } from 'react';

import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';

import { Avatar } from './Avatar';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface PersonHeaderProps {
  name: string;
  subtitle: string | null;
  action?: ReactNode;
}

/** The first row of a person's card. A narrow layout omits the avatar, so that `name` fits. */
export function PersonHeader({ name, subtitle, action }: PersonHeaderProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md">
      {!isNarrow && <Avatar name={name} size="huge" />}
      <Column flex={1}>
        <Text variant="title">{name}</Text>
        {subtitle !== null && <Text variant="meta">{subtitle}</Text>}
      </Column>
      {action}
    </Row>
  );
}
