import { Fragment } from 'react';

import { Card } from '@/src/components/shared/Card';
import { Divider } from '@/src/components/shared/Divider';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { getHandoverEntries } from '@/src/domain/clients/handoverEntries';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useNow } from '@/src/hooks/useNow';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';

const MAX_VISIBLE_NOTES = 3;

export function HandoverNotes({ clientId }: { clientId: string }) {
  const { staff, organisation } = useProfile();
  const now = useNow(60_000);
  const getStaffName = useGetStaffName();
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
        {entries.slice(0, MAX_VISIBLE_NOTES).map(({ id, text, recordedAt, authorId }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Column gap="xs">
              <Text>{text}</Text>
              <Text variant="meta">
                {formatRelativeDateTime(recordedAt, now, organisation.timeZone)} ·{' '}
                {authorId === staff.id ? 'You' : getStaffName(authorId)}
              </Text>
            </Column>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
