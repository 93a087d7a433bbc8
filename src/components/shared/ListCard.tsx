import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/design-system/tokens';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. Use `CardList` for a list of unknown length. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card padding="none">
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: spacing.lg } });
