import { memo, useState } from 'react';

import { LogListItem } from '@/src/components/logs/LogListItem';
import { Button } from '@/src/components/shared/Button';
import { ListCard } from '@/src/components/shared/ListCard';
import { Text } from '@/src/design-system/Text';
import { toLogEntries } from '@/src/domain/logs/logEntries';
import { isCacheTruncated } from '@/src/domain/logs/logFeeds';
import type { LogType, ObservationLog } from '@/src/domain/logs/observationLog';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';

import { LogCorrectionSheet } from './LogCorrectionSheet';
import { NoLogs } from './NoLogs';
import { TrendCard } from './TrendCard';

const PAGE_SIZE = 15;

interface LogHistoryProps {
  clientId: string;
  type: LogType;
  isReadOnly: boolean;
}

/** A client's cached logs of one type. Memoised, because its parent renders on each keystroke. */
export const LogHistory = memo(function LogHistory({
  clientId,
  type,
  isReadOnly,
}: LogHistoryProps) {
  const { staff } = useProfile();
  const logs = useRecords('observationLogs', (log) => log.clientId === clientId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [logToCorrect, setLogToCorrect] = useState<ObservationLog | null>(null);

  const entries = toLogEntries(logs.filter((log) => log.type === type));
  const isTruncated = isCacheTruncated(logs, type);
  const hasMore = entries.length > visibleCount;
  if (entries.length === 0) return <NoLogs type={type} isTruncated={isTruncated} />;

  return (
    <>
      <TrendCard type={type} entries={entries} isTruncated={isTruncated} />
      <ListCard>
        {entries.slice(0, visibleCount).map((entry) => {
          const canCorrect = !isReadOnly && entry.log.authorId === staff.id;
          return (
            <LogListItem
              key={entry.log.id}
              entry={entry}
              onCorrect={canCorrect ? () => setLogToCorrect(entry.log) : undefined}
            />
          );
        })}
      </ListCard>
      {hasMore && (
        <Button
          variant="secondary"
          label="Show older logs"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && isTruncated && (
        <Text variant="meta" align="center">
          Your manager can see older logs.
        </Text>
      )}
      {logToCorrect && (
        <LogCorrectionSheet log={logToCorrect} onClose={() => setLogToCorrect(null)} />
      )}
    </>
  );
});
