import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { Card } from '@/src/components/shared/Card';
import { Chip } from '@/src/components/shared/Chip';
import { ListSkeleton } from '@/src/components/shared/Skeleton';
import { useSession } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import type { CarePlan } from '@/src/domain/clients/carePlan';
import { compareDocuments } from '@/src/domain/clients/documentChanges';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { buildCarePlanVersionQuery } from '@/src/services/firestore/queries/careRecords';
import { Column, Row } from '@/src/design-system/layout';

const CHANGE_CHIPS = {
  added: { label: 'Added', icon: 'plus', tone: 'success' },
  removed: { label: 'Removed', icon: 'minus', tone: 'danger' },
} as const;

interface VersionChangesProps {
  carePlan: CarePlan;
  /** The version to compare with. With 0, every line is an addition. */
  earlierVersion: number;
}

export function VersionChanges({ carePlan, earlierVersion }: VersionChangesProps) {
  const { database } = useSession();
  const earlier = useLiveQuery(
    buildCarePlanVersionQuery(database, carePlan.clientId, earlierVersion),
  );
  if (!earlier.data)
    return <QueryPlaceholder queries={[earlier]} skeleton={<ListSkeleton rowCount={1} />} />;

  const changes = compareDocuments(earlier.data[0]?.body ?? '', carePlan.body);
  return (
    <Card gap="lg">
      {changes.length === 0 && <Text color="muted">Only the order or layout changed.</Text>}
      {changes.map(({ kind, heading, text }, index) => (
        <Column key={index} gap="xs">
          <Row gap="sm" wrap>
            <Chip {...CHANGE_CHIPS[kind]} />
            <Text variant="meta">{heading}</Text>
          </Row>
          <Text selectable color={kind === 'removed' ? 'muted' : 'text'}>
            {text}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
