import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { IconButton } from '@/src/components/shared/IconButton';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { getAccountStatus } from '@/src/domain/staff/invitation';
import { STAFF, type Staff } from '@/src/domain/staff/staff';
import { getFirstName } from '@/src/domain/text/format';

import { DeactivateStaffSheet } from './DeactivateStaffSheet';
import { LostPhoneSheet } from './LostPhoneSheet';
import { StaffCard } from './StaffCard';
import { StaffFooter } from './StaffFooter';

const TITLE = 'Staff member';

export function StaffScreen() {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return (
    <RecordLoader collection={STAFF} id={staffId} title={TITLE}>
      {(staff) => <StaffOverview staff={staff} />}
    </RecordLoader>
  );
}

function StaffOverview({ staff }: { staff: Staff }) {
  const [openSheet, setOpenSheet] = useState<'lostPhone' | 'deactivate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const status = getAccountStatus(staff);
  const firstName = getFirstName(staff.displayName);

  return (
    <Screen
      title={TITLE}
      headerActions={
        <IconButton
          icon="pen"
          label="Edit staff member"
          onPress={() => router.push(`/staff/${staff.id}/edit`)}
        />
      }
      footer={<StaffFooter staff={staff} />}
    >
      {status === 'invited' && (
        <InlineMessage
          tone="warning"
          icon="envelope"
          message={`${firstName} hasn’t signed in yet. Homeround sends no e-mail, so share the invitation yourself.`}
        />
      )}
      {status === 'deactivated' && (
        <InlineMessage
          icon="user-slash"
          message={`Deactivated. ${firstName} can’t sign in or be given visits.`}
        />
      )}
      <StaffCard staff={staff} />
      <ListCard>
        {staff.active && (
          <ListItem
            leading={<IconCircle icon="calendar-days" tone="teal" />}
            title="Rota"
            subtitle="Planned visits and availability"
            onPress={() => router.push(`/planning/carers/${staff.id}`)}
          />
        )}
        <ListItem
          leading={<IconCircle icon="clipboard-check" />}
          title="Visit records"
          subtitle="Times, tasks and notes"
          onPress={() => router.push(`/visit-records?carerId=${staff.id}`)}
        />
      </ListCard>
      <ListCard>
        {staff.joinedAt !== null && (
          <ListItem
            leading={<IconCircle icon="mobile-screen" tone="warning" />}
            title="Sign out a lost phone"
            onPress={() => setOpenSheet('lostPhone')}
          />
        )}
        {staff.active && (
          <ListItem
            leading={<IconCircle icon="user-slash" tone="danger" />}
            title="Deactivate account"
            titleTone="danger"
            onPress={() => setOpenSheet('deactivate')}
          />
        )}
      </ListCard>
      {openSheet === 'lostPhone' && <LostPhoneSheet staff={staff} onClose={closeSheet} />}
      {openSheet === 'deactivate' && <DeactivateStaffSheet staff={staff} onClose={closeSheet} />}
    </Screen>
  );
}
