import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Children, createContext, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';

/** By column count, the tile width that fits "Assessments" at a font scale of 1. */
const MIN_TILE_WIDTHS = { 2: 81, 3: 84, 4: 75 };

export const MenuColumnCountContext = createContext(3);

interface MenuGridProps {
  /** The preferred count. It falls to two, then one, when the labels would not fit. */
  columnCount?: 3 | 4;
  children: ReactNode;
}

export function MenuGrid({ columnCount: preferredCount = 3, children }: MenuGridProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth - 2 * spacing.gutter);

  function canFitColumns(count: keyof typeof MIN_TILE_WIDTHS): boolean {
    const tileWidth = (gridWidth - (count - 1) * spacing.sm) / count;
    return tileWidth >= MIN_TILE_WIDTHS[count] * fontScale;
  }

  const columnCount = ([preferredCount, 2] as const).find(canFitColumns) ?? 1;
  return (
    <MenuColumnCountContext value={columnCount}>
      <Column
        gap="sm"
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width || gridWidth)}
      >
        {chunk(Children.toArray(children), columnCount).map((tiles, rowIndex) => (
          <Row key={rowIndex} gap="sm" align="stretch">
            {range(columnCount).map((columnIndex) => (
              <Column key={columnIndex} flex={1}>
                {tiles[columnIndex]}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </MenuColumnCountContext>
  );
}
