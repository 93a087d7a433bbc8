import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { STAFF } from '@/src/domain/staff/staff';

import { StaffForm } from './StaffForm';

export function InviteStaffScreen() {
  return <StaffForm staff={null} />;
}

export function EditStaffScreen() {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return (
    <RecordLoader collection={STAFF} id={staffId} title="Edit staff member">
      {(staff) => <StaffForm staff={staff} />}
    </RecordLoader>
  );
}
