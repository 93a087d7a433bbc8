import { ClientCard } from '@/src/components/clients/ClientCard';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

export function ClientSummaryCard({ visit, client }: VisitWithClient) {
  const getStaffName = useGetStaffName();
  return (
    <ClientCard client={client}>
      {visit.pairedCarerId !== null && (
        <ListItem
          isCompact
          leading={<IconCircle icon="user-group" tone="neutral" />}
          title={`With ${getStaffName(visit.pairedCarerId)}`}
          subtitle="Two-carer visit"
        />
      )}
    </ClientCard>
  );
}
