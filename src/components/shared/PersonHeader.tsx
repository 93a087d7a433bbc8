import type { ReactNode } from 'react';

import { Column, Row } from '@/src/design-system/layout';
import { FittedText } from '@/src/design-system/FittedText';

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
        <FittedText variant="title">{name}</FittedText>
        {subtitle !== null && <FittedText variant="meta">{subtitle}</FittedText>}
      </Column>
      {action}
    </Row>
  );
}
