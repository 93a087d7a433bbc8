import { Children, type PropsWithChildren } from 'react';

import { Column, Row } from '@/src/design-system/layout';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';

/** Lays out its children in equal columns, or stacks them at large text sizes. */
export function FieldRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Column gap="md">{children}</Column>;

  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}
