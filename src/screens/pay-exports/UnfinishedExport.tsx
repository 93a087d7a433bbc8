import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRefreshTotals } from '@/src/components/pay/payQueries';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ProgressCard } from '@/src/components/shared/ProgressCard';
import { useServices } from '@/src/context/ServicesContext';
import { Text } from '@/src/design-system/Text';
import type { PayExport } from '@/src/domain/pay/payExport';
import { formatCount, formatNumber } from '@/src/domain/text/format';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { getRefusalDetails } from '@/src/services/firestore/errors';
import { finishExport } from '@/src/services/pay/finishExport';

/** Continues `payExport` when it mounts, and again each time the connection returns. */
export function UnfinishedExport({ payExport }: { payExport: PayExport }) {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const refreshTotals = useRefreshTotals();
  const { mutate: resumeExport, error } = useMutation({
    mutationFn: () => finishExport(functions, payExport),
    onSuccess: refreshTotals,
    networkMode: 'always',
  });
  useEffect(() => {
    if (isOnline) resumeExport();
  }, [isOnline, resumeExport]);

  const { entryCount } = payExport;
  const expectedCount = Math.max(entryCount, payExport.expectedEntryCount);
  return (
    <>
      <ProgressCard
        title={isOnline && !error ? 'Exporting' : 'Export paused'}
        detail={`${formatNumber(entryCount)} of ${formatCount(expectedCount, 'line')}`}
        progress={entryCount / expectedCount}
      />
      {!isOnline && (
        <InlineMessage
          tone="warning"
          icon="cloud"
          message="It will carry on when you are back online."
        />
      )}
      {isOnline && error && (
        <InlineMessage
          tone="danger"
          message={
            getRefusalDetails(error)?.userMessage ?? 'Homeround didn’t answer. Nothing is lost.'
          }
          action={{ label: 'Try again', onPress: () => resumeExport() }}
        />
      )}
      <Text variant="meta" align="center">
        If you close the app, open this export again to finish it. No line is exported twice.
      </Text>
    </>
  );
}
