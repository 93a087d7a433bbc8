import { uniq } from 'es-toolkit/array/uniq';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { Touchable } from '@/src/components/shared/Touchable';
import { CLASH_APPEARANCES } from '@/src/components/rota/clashAppearance';
import { Row } from '@/src/design-system/layout';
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
  const { displayName } = carerDay.staff;
  const clashes = [...carerDay.clashesByVisitId.values()].flat();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Avatar name={displayName} size="small" />
        <Row flex={1} justify="between" wrap>
          <Text variant="bodyStrong" style={styles.name}>
            {displayName}
          </Text>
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
  name: { paddingRight: spacing.sm },
});
