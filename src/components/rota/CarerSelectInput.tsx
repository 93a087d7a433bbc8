import { sortBy } from 'es-toolkit/array/sortBy';

import { ROLE_LABELS } from '@/src/domain/staff/staff';
import { normaliseText } from '@/src/domain/text/search';
import { useRecord, useRecords } from '@/src/hooks/useRecords';

import type { PickerFieldProps } from '../form/PickerInput';
import { SelectInput } from '../form/SelectInput';
import { Avatar } from '../shared/Avatar';

export interface CarerSelectInputProps extends Partial<PickerFieldProps> {
  value: string | null;
  onChange: (staffId: string) => void;
  excludedStaffId?: string | null;
  /** Also lists deactivated staff, for filtering past visits. */
  isInactiveListed?: boolean;
}

/** Chooses a staff member. Managers are listed too, because they can be assigned visits. */
export function CarerSelectInput({
  excludedStaffId,
  isInactiveListed = false,
  ...inputProps
}: CarerSelectInputProps) {
  const staff = useRecords(
    'staffDirectory',
    ({ id, active }) => (active || isInactiveListed) && id !== excludedStaffId,
  );
  const selectedStaff = useRecord('staffDirectory', inputProps.value);
  const options = staff.map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    description: role === 'manager' ? ROLE_LABELS.manager : undefined,
    leading: <Avatar name={displayName} size="medium" />,
    sortName: normaliseText(displayName),
  }));

  return (
    <SelectInput
      label="Carer"
      placeholder="Choose a carer"
      emptyMessage="No carer has that name"
      options={sortBy(options, ['sortName'])}
      selectedLabel={selectedStaff?.displayName}
      {...inputProps}
    />
  );
}
