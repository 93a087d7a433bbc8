import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Column } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';

export function OptionalSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={title} detail="Optional" />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.lg } });
