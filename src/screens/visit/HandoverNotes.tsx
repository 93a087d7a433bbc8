import { Fragment } from 'react';

import { Card } from '@/src/components/shared/Card';
import { Divider } from '@/src/components/shared/Divider';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { getHandoverEntries } from '@/src/domain/clients/handoverEntries';
import { useFormatByline } from '@/src/hooks/useFormatByline';
import { useRecords } from '@/src/hooks/useRecords';

const MAX_VISIBLE_NOTES = 3;

export function HandoverNotes({ clientId }: { clientId: string }) {
  const formatByline = useFormatByline();
  const isForClient = (record: { clientId: string }) => record.clientId === clientId;
  const entries = getHandoverEntries({
    handoverNotes: useRecords('handoverNotes', isForClient),
    logs: useRecords('observationLogs', isForClient),
    visits: useRecords('visits', isForClient),
  });
  if (entries.length === 0) return null;

  return (
    <>
      <SectionHeader title="Latest notes" />
      <Card gap="md">
        {entries.slice(0, MAX_VISIBLE_NOTES).map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <Column gap="xs">
              <Text>{entry.text}</Text>
              <Text variant="meta">{formatByline(entry)}</Text>
            </Column>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
