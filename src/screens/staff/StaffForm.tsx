import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useSaveRecord } from '@/src/components/data/useSaveRecord';
import { ControlledSegmentedControl } from '@/src/components/form/ControlledSegmentedControl';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { navigateBack } from '@/src/components/shared/BackButton';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { Screen } from '@/src/components/shared/Screen';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import { TRAVEL_MODE_LABELS, travelModeSchema } from '@/src/domain/geo/travel';
import { describeRoleChange } from '@/src/domain/staff/describeRoleChange';
import { ROLE_LABELS, roleSchema, type Role, type Staff } from '@/src/domain/staff/staff';
import { SAVE_STAFF } from '@/src/domain/staff/staffCallables';
import {
  EMAIL_LOCKED_MESSAGE,
  isEmailLocked,
  staffDetailsSchema,
  type StaffDetails,
} from '@/src/domain/staff/staffDetails';
import { STAFF_FIELD_GROUPS } from '@/src/domain/staff/staffFieldGroups';

const ROLE_OPTIONS = roleSchema.options.map((value) => ({ value, label: ROLE_LABELS[value] }));
const ROLE_HINTS: Record<Role, string> = {
  carer: 'Sees only their own visits and those clients’ records.',
  manager:
    'Sees every record, receives alerts, and runs the rota, staff and pay. Can also do visits.',
};
const TRAVEL_MODE_OPTIONS = travelModeSchema.options.map((value) => ({
  value,
  label: TRAVEL_MODE_LABELS[value],
}));

/** Edits `staff`, or invites a person if it is null. */
export function StaffForm({ staff }: { staff: Staff | null }) {
  const { crypto } = useServices();
  const managerId = useSession().staffId;
  const confirm = useConfirm();
  const [initialStaff] = useState(staff);
  const [staffId] = useState(() => staff?.id ?? crypto.generateUuid());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createSchemaResolver(staffDetailsSchema),
    mode: 'onTouched',
    defaultValues: {
      id: staffId,
      displayName: staff?.displayName ?? '',
      email: staff?.email ?? '',
      phone: staff?.phone ?? '',
      role: staff?.role ?? 'carer',
      travelMode: staff?.travelMode ?? 'car',
    },
  });
  const role = useWatch({ control, name: 'role' });
  const isEmailReadOnly = initialStaff !== null && isEmailLocked(initialStaff);
  const { saveRecord, failure } = useSaveRecord({
    callable: SAVE_STAFF,
    fieldGroups: STAFF_FIELD_GROUPS,
    stored: staff,
    isDirty: formState.isDirty,
    successMessage: staff ? 'Changes saved' : 'Invitation ready to share',
    onSaved: staff ? navigateBack : () => router.replace(`/staff/${staffId}`),
  });

  async function confirmRoleChange(details: StaffDetails): Promise<boolean> {
    if (!initialStaff || details.role === initialStaff.role) return true;
    return confirm({
      title: 'Change access?',
      message: describeRoleChange(details, managerId),
      confirmLabel: 'Change access',
    });
  }

  const submitForm = handleSubmit(async (details) => {
    if (!(await confirmRoleChange(details))) return;
    const refusal = await saveRecord(details);
    if (refusal?.field === 'email') {
      setError('email', { message: refusal.userMessage }, { shouldFocus: true });
    }
  }, playErrorHaptic);

  return (
    <Screen
      title={staff ? 'Edit staff member' : 'Invite staff'}
      footer={
        <SubmitButton
          label={staff ? 'Save changes' : 'Create invitation'}
          failure={failure?.field === 'email' ? null : failure}
          onPress={submitForm}
        />
      }
    >
      <ControlledTextInput
        control={control}
        name="displayName"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledTextInput
        control={control}
        name="email"
        label="E-mail address"
        hint={isEmailReadOnly ? EMAIL_LOCKED_MESSAGE : 'The Google account they sign in with.'}
        isDisabled={isEmailReadOnly}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ControlledTextInput
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="Managers ring it when a visit is late or there is an alert."
        inputMode="tel"
      />
      <ControlledSegmentedControl
        control={control}
        name="travelMode"
        label="Travels by"
        hint="Used to estimate travel time for the rota and pay."
        options={TRAVEL_MODE_OPTIONS}
      />
      <ControlledSegmentedControl
        control={control}
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
      />
    </Screen>
  );
}
