import { uniq } from 'es-toolkit/array/uniq';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useSaveRecord } from '@/src/components/data/useSaveRecord';
import { ControlledSelectInput } from '@/src/components/form/ControlledSelectInput';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Screen } from '@/src/components/shared/Screen';
import {
  formatTimeZone,
  SAVE_SETTINGS,
  SETTINGS_FIELD_GROUPS,
  settingsFormSchema,
  TIME_ZONE_LABELS,
  TIME_ZONE_LOCKED_MESSAGE,
  toMph,
} from '@/src/domain/organisation/settings';
import { VISITS } from '@/src/domain/visits/visit';
import { useHasRecords } from '@/src/hooks/useHasRecords';
import { useProfile } from '@/src/hooks/useProfile';

export function SettingsScreen() {
  const { organisation } = useProfile();
  const hasVisits = useHasRecords(VISITS);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(settingsFormSchema),
    mode: 'onTouched',
    defaultValues: {
      name: organisation.name,
      onCallPhone: organisation.onCallPhone,
      drivingSpeedMph: String(toMph(organisation.drivingSpeedKmh)),
      timeZone: organisation.timeZone,
    },
  });
  const { saveRecord, failure } = useSaveRecord({
    callable: SAVE_SETTINGS,
    fieldGroups: SETTINGS_FIELD_GROUPS,
    stored: organisation,
    isDirty: formState.isDirty,
    successMessage: 'Settings saved',
    onSaved: navigateBack,
  });
  const submitForm = handleSubmit(saveRecord);
  const timeZones = uniq([...Object.keys(TIME_ZONE_LABELS), organisation.timeZone]);

  return (
    <Screen
      title="Settings"
      footer={<SubmitButton label="Save settings" failure={failure} onPress={submitForm} />}
    >
      <ControlledTextInput
        control={control}
        name="name"
        label="Agency name"
        autoCapitalize="words"
      />
      <ControlledTextInput
        control={control}
        name="onCallPhone"
        label="On-call phone"
        hint="Carers ring this when an alert can’t get through, so someone must always answer it."
        inputMode="tel"
      />
      <ControlledTextInput
        control={control}
        name="drivingSpeedMph"
        label="Average driving speed"
        hint="Used to estimate travel time for the rota and pay. Completed visits don’t change."
        suffix="mph"
        inputMode="numeric"
      />
      <ControlledSelectInput
        control={control}
        name="timeZone"
        label="Time zone"
        hint={TIME_ZONE_LOCKED_MESSAGE}
        options={timeZones.map((value) => ({ value, label: formatTimeZone(value) }))}
        isDisabled={hasVisits !== false}
      />
    </Screen>
  );
}
