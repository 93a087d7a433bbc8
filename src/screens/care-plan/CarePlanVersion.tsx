import { DocumentCard } from '@/src/components/documents/DocumentCard';
import { Chip } from '@/src/components/shared/Chip';
import { Row } from '@/src/design-system/layout';
import type { CarePlan } from '@/src/domain/clients/carePlan';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { VersionChip } from './VersionChip';

/** One version with its author, as managers see it. */
export function CarePlanVersion({ carePlan }: { carePlan: CarePlan }) {
  const getStaffName = useGetStaffName();
  return (
    <>
      <Row gap="sm" wrap>
        <VersionChip carePlan={carePlan} />
        <Chip label={`By ${getStaffName(carePlan.updatedBy)}`} />
      </Row>
      <DocumentCard body={carePlan.body} />
    </>
  );
}
