import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';
import type { CarerDay } from '@/src/domain/rota/rotaDay';
import { getTimelinePercent, type TimelineScale } from '@/src/domain/rota/timeline';
import type { TimeRange } from '@/src/domain/time/zonedTime';

const HEIGHT = 20;
const CORNER_RADIUS = 5;
const HATCH_SIZE = 10;
const HATCH_PATH = 'M-5 5L5 15M-2 -2L12 12M5 -5L15 5';

/** Draws a carer's visits over their available (tinted) and unavailable (hatched) hours. */
export function Timeline({ carerDay, scale }: { carerDay: CarerDay; scale: TimelineScale }) {
  const { colors, tones } = useTheme();
  const hatchId = useId();

  function renderBar(key: string, { start, end }: TimeRange, fill: string, stroke?: string) {
    const startPercent = getTimelinePercent(start, scale);
    const widthPercent = getTimelinePercent(end, scale) - startPercent;
    return (
      widthPercent > 0 && (
        <Rect
          key={key}
          /* eslint-disable @typescript-eslint/no-deprecated -- The deprecated x and y are the transforms, not Rect's own position. */
          x={`${startPercent}%`}
          y={0.5}
          /* eslint-enable @typescript-eslint/no-deprecated */
          width={`${widthPercent}%`}
          height={HEIGHT - 1}
          rx={CORNER_RADIUS}
          fill={fill}
          stroke={stroke}
        />
      )
    );
  }

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <Pattern
            id={hatchId}
            width={HATCH_SIZE}
            height={HATCH_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={HATCH_SIZE} height={HATCH_SIZE} fill={colors.surfaceVariant} />
            <Path d={HATCH_PATH} stroke={colors.outline} strokeOpacity={0.6} strokeWidth={2.5} />
          </Pattern>
        </Defs>
        {renderBar('track', scale, colors.surfaceVariant)}
        {carerDay.availableRanges.map((range) =>
          renderBar(range.start.toISOString(), range, tones.success.tint),
        )}
        {carerDay.unavailableRanges.map((range) =>
          renderBar(range.start.toISOString(), range, `url(#${hatchId})`),
        )}
        {carerDay.dayVisits.map(({ id, scheduledStart: start, scheduledEnd: end }) =>
          carerDay.clashesByVisitId.has(id)
            ? renderBar(id, { start, end }, brandColors.highlight, tones.warning.text)
            : renderBar(id, { start, end }, colors.primary, colors.surfaceVariant),
        )}
      </Svg>
    </View>
  );
}

export function TimelineAxis({ scale }: { scale: TimelineScale }) {
  return (
    <Row aria-hidden justify="space-between">
      {scale.labels.map((label) => (
        <Text
          key={label}
          variant="micro"
          color="muted"
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}
