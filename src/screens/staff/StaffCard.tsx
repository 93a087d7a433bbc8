import { Card } from '@/src/components/shared/Card';
import { CallButton } from '@/src/components/shared/CallButton';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { PersonHeader } from '@/src/components/shared/PersonHeader';
import { TRAVEL_MODE_ICONS } from '@/src/components/visits/travelModeIcons';
import { TRAVEL_MODE_LABELS } from '@/src/domain/geo/travel';
import { ROLE_LABELS, type Staff } from '@/src/domain/staff/staff';
import { preventLineBreaks } from '@/src/domain/text/format';
import { formatDateWithYear } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { useTimeZone } from '@/src/hooks/useProfile';

export function StaffCard({ staff }: { staff: Staff }) {
  const timeZone = useTimeZone();
  const { displayName, phone, joinedAt, invitedAt, travelMode } = staff;
  const date = formatDateWithYear(toLocalDate(joinedAt ?? invitedAt, timeZone));

  return (
    <Card>
      <PersonHeader
        name={displayName}
        subtitle={`${ROLE_LABELS[staff.role]} · ${joinedAt ? 'Joined' : 'Invited'} ${preventLineBreaks(date)}`}
      />
      <ListItem
        isCompact
        leading={<IconCircle icon="envelope" tone="neutral" />}
        title="Google sign-in"
        subtitle={staff.email}
      />
      {phone !== null && (
        <ListItem
          isCompact
          leading={<IconCircle icon="mobile-screen" tone="neutral" />}
          title="Phone"
          subtitle={phone}
          action={<CallButton name={displayName} phone={phone} />}
        />
      )}
      <ListItem
        isCompact
        leading={<IconCircle icon={TRAVEL_MODE_ICONS[travelMode]} tone="neutral" />}
        title="Travels by"
        subtitle={TRAVEL_MODE_LABELS[travelMode]}
      />
    </Card>
  );
}
