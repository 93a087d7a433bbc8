import { useForm } from 'react-hook-form';

import { CANNOT_START_REASON_LABELS, type Alert } from '@/src/domain/alerts/alert';
import { toLocalDate, toLocalTime } from '@/src/domain/time/zonedTime';
import { getExpectedDeparture } from '@/src/domain/visit-records/attendanceTimes';
import { RECORD_ATTENDANCE } from '@/src/domain/visit-records/visitRemedies';
import { MANAGER_ENTRY_LABELS, type Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';
import { useTimeZone } from '@/src/hooks/useProfile';

import { SubmitButton } from '../data/SubmitButton';
import { ControlledDateInput } from '../form/ControlledDateInput';
import { ControlledTextInput } from '../form/ControlledTextInput';
import { ControlledTimeInput } from '../form/ControlledTimeInput';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { ControlledCarerSelectInput } from '../rota/ControlledCarerSelectInput';
import { ModalSheet } from '../shared/ModalSheet';
import { useSnackbar } from '../shared/Snackbar';
import { DateTimeRow } from './DateTimeRow';

interface RecordAttendanceSheetProps {
  visit: Visit;
  /** Prefills the arrival and the reason. */
  cannotStartAlert?: Alert;
  onClose: () => void;
}

export function RecordAttendanceSheet({
  visit,
  cannotStartAlert,
  onClose,
}: RecordAttendanceSheetProps) {
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(RECORD_ATTENDANCE);
  const reportedReason = cannotStartAlert?.cannotStartReason;
  const initialArrival = cannotStartAlert?.createdAt ?? visit.scheduledStart;
  const initialDeparture = getExpectedDeparture(visit, initialArrival);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createSchemaResolver(RECORD_ATTENDANCE.inputSchema),
    defaultValues: {
      visitId: visit.id,
      carerId: visit.carerId ?? '',
      arrivalDate: toLocalDate(initialArrival, timeZone),
      arrivalTime: toLocalTime(initialArrival, timeZone),
      departureDate: toLocalDate(initialDeparture, timeZone),
      departureTime: toLocalTime(initialDeparture, timeZone),
      reason: reportedReason ? CANNOT_START_REASON_LABELS[reportedReason] : '',
    },
  });

  const recordAttendance = handleSubmit(async (input) => {
    const result = await sendRequest(input);
    if (result.isSuccess) {
      showSnackbar({ message: 'Attendance recorded' });
      onClose();
      return;
    }
    const { field, userMessage } = result.failure;
    if (field === 'arrivalTime' || field === 'departureTime')
      setError(field, { message: userMessage });
  });

  return (
    <ModalSheet
      title="Record attendance"
      subtitle={`These times are final. They are paid, and marked “${MANAGER_ENTRY_LABELS.attendance_recorded}”.`}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Save attendance"
          failure={failure?.field ? null : failure}
          onPress={() => recordAttendance()}
        />
      }
    >
      <ControlledCarerSelectInput control={control} name="carerId" />
      <DateTimeRow
        dateInput={<ControlledDateInput control={control} name="arrivalDate" label="Arrived on" />}
        timeInput={<ControlledTimeInput control={control} name="arrivalTime" label="Arrived at" />}
      />
      <DateTimeRow
        dateInput={<ControlledDateInput control={control} name="departureDate" label="Left on" />}
        timeInput={<ControlledTimeInput control={control} name="departureTime" label="Left at" />}
      />
      <ControlledTextInput
        control={control}
        name="reason"
        label="Reason"
        hint="Why couldn’t the carer start it?"
      />
    </ModalSheet>
  );
}
