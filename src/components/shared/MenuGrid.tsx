import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Children, createContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';

/** The tile width that fits the longest label, "Assessments", at a font scale of 1. */
const MIN_EQUAL_TILE_WIDTH = 81;
/** By column count, the minimum mean tile width. Only a row of four has tiles of unequal width. */
const MIN_TILE_WIDTHS = { 2: MIN_EQUAL_TILE_WIDTH, 3: 84, 4: 64 };

export const MenuColumnCountContext = createContext(3);

interface MenuGridProps {
  /** The preferred count. It falls to two, then one, when the labels would not fit. */
  columnCount?: 3 | 4;
  children: ReactNode;
}

export function MenuGrid({ columnCount: preferredCount = 3, children }: MenuGridProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth - 2 * spacing.gutter);

  function getTileWidth(count: number): number {
    return (gridWidth - (count - 1) * spacing.sm) / count;
  }

  function canFitColumns(count: keyof typeof MIN_TILE_WIDTHS): boolean {
    return getTileWidth(count) >= MIN_TILE_WIDTHS[count] * fontScale;
  }

  const columnCount = ([preferredCount, 2] as const).find(canFitColumns) ?? 1;
  const isEqualWidth = getTileWidth(columnCount) >= MIN_EQUAL_TILE_WIDTH * fontScale;
  return (
    <MenuColumnCountContext value={columnCount}>
      <Column
        gap="sm"
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width || gridWidth)}
      >
        {chunk(Children.toArray(children), columnCount).map((tiles, rowIndex) => (
          <Row key={rowIndex} gap="sm" align="stretch">
            {range(columnCount).map((columnIndex) => (
              <Column
                key={columnIndex}
                style={isEqualWidth ? styles.equalWidth : styles.labelWidth}
              >
                {tiles[columnIndex]}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </MenuColumnCountContext>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, minWidth: 54 },
});
