import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/shared/Card';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { getReadings, type LogEntry } from '@/src/domain/logs/logEntries';
import { buildLogTrend, getTrendDays } from '@/src/domain/logs/logTrend';
import { formatLogValue, LOG_TYPE_LABELS, type LogType } from '@/src/domain/logs/observationLog';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { MIN_CHART_HEIGHT, TrendChart } from './TrendChart';

interface TrendCardProps {
  type: LogType;
  entries: readonly LogEntry[];
  /** True if logs older than `entries` may exist. */
  isTruncated: boolean;
}

export function TrendCard({ type, entries, isTruncated }: TrendCardProps) {
  const today = useToday();
  const timeZone = useTimeZone();
  const [width, setWidth] = useState(0);
  const days = useMemo(() => getTrendDays(today, timeZone), [timeZone, today]);
  const trend = buildLogTrend(type, getReadings(entries), { days, timeZone, isTruncated });
  if (!trend) return null;

  const values = trend.points.map(({ label, value }) => `${label} ${formatLogValue(type, value)}`);
  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label">{trend.period}</Text>
        <Text variant={type === 'pain' ? 'meta' : 'bodyStrong'}>{trend.summary}</Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${LOG_TYPE_LABELS[type]} chart: ${values.join(', ')}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ minHeight: MIN_CHART_HEIGHT }}
      >
        {width > 0 && <TrendChart trend={trend} width={width} />}
      </View>
    </Card>
  );
}
