import { Chip } from '@/src/components/shared/Chip';
import { Row } from '@/src/design-system/layout';
import type { Tone } from '@/src/design-system/themes';
import { formatAddedTravel, formatPastVisits } from '@/src/domain/rota/formatRota';
import type { AvailabilityLevel, Candidate } from '@/src/domain/rota/rankCarers';
import { ROLE_LABELS } from '@/src/domain/staff/staff';

const AVAILABILITY_CHIPS: Record<AvailabilityLevel, { label: string; tone: Tone }> = {
  available: { label: 'Available', tone: 'success' },
  working: { label: 'Working', tone: 'teal' },
  unknown: { label: 'No hours given', tone: 'warning' },
  outside_hours: { label: 'Outside their hours', tone: 'warning' },
};

export function CandidateReasons({ candidate }: { candidate: Candidate }) {
  const { staff, availabilityLevel, pastVisitCount, addedTravelMinutes } = candidate;
  return (
    <Row gap="xs" wrap>
      <Chip {...AVAILABILITY_CHIPS[availabilityLevel]} />
      {staff.joinedAt === null && <Chip label="Not signed in yet" tone="warning" />}
      {staff.role === 'manager' && <Chip label={ROLE_LABELS.manager} />}
      <Chip
        label={formatPastVisits(pastVisitCount)}
        tone={pastVisitCount > 0 ? 'purple' : 'neutral'}
      />
      {addedTravelMinutes !== null && <Chip label={formatAddedTravel(addedTravelMinutes)} />}
    </Row>
  );
}
