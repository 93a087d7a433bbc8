import { uniq } from 'es-toolkit/array/uniq';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { Touchable } from '@/src/components/shared/Touchable';
import { CLASH_APPEARANCES } from '@/src/components/rota/clashAppearance';
import { Column, Row } from '@/src/design-system/layout';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { FittedText } from '@/src/design-system/FittedText';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { formatWorkload } from '@/src/domain/rota/formatRota';
import type { CarerDay } from '@/src/domain/rota/rotaDay';
import type { TimelineScale } from '@/src/domain/rota/timeline';

import { Timeline } from './Timeline';

interface CarerRowProps {
  carerDay: CarerDay;
  scale: TimelineScale;
  onPress: () => void;
}

export function CarerRow({ carerDay, scale, onPress }: CarerRowProps) {
  const isNarrow = useIsNarrowLayout();
  const { displayName } = carerDay.staff;
  const clashes = [...carerDay.clashesByVisitId.values()].flat();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Avatar name={displayName} size="small" />
        <Row flex={1} justify="space-between" wrap>
          <Column style={isNarrow ? styles.fullWidthName : styles.name}>
            <FittedText variant="bodyStrong">{displayName}</FittedText>
          </Column>
          <Text variant="meta">{formatWorkload(carerDay)}</Text>
        </Row>
      </Row>
      <Timeline carerDay={carerDay} scale={scale} />
      {clashes.length > 0 && (
        <Row gap="xs" wrap>
          {uniq(clashes.map((clash) => clash.kind)).map((kind) => (
            <Chip key={kind} tone="warning" {...CLASH_APPEARANCES[kind]} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 1, paddingRight: spacing.sm },
  fullWidthName: { width: '100%' },
});
