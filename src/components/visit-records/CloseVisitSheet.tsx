import { min } from 'date-fns/min';
import { useForm } from 'react-hook-form';

import { formatRelativeDateTime } from '@/src/domain/time/format';
import { toLocalDate, toLocalTime } from '@/src/domain/time/zonedTime';
import { getExpectedDeparture } from '@/src/domain/visit-records/attendanceTimes';
import { CLOSE_VISIT } from '@/src/domain/visit-records/visitRemedies';
import type { Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { SubmitButton } from '../data/SubmitButton';
import { ControlledDateInput } from '../form/ControlledDateInput';
import { ControlledTextInput } from '../form/ControlledTextInput';
import { ControlledTimeInput } from '../form/ControlledTimeInput';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { InlineMessage } from '../shared/InlineMessage';
import { ModalSheet } from '../shared/ModalSheet';
import { useSnackbar } from '../shared/Snackbar';
import { DateTimeRow } from './DateTimeRow';

export function CloseVisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const now = useNow();
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(CLOSE_VISIT);
  const arrivedAt = visit.arrivedAt ?? visit.scheduledStart;
  const initialDeparture = min([getExpectedDeparture(visit, arrivedAt), now]);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createSchemaResolver(CLOSE_VISIT.inputSchema),
    defaultValues: {
      visitId: visit.id,
      departureDate: toLocalDate(initialDeparture, timeZone),
      departureTime: toLocalTime(initialDeparture, timeZone),
      reason: '',
    },
  });

  const closeVisit = handleSubmit(async (input) => {
    const result = await sendRequest(input);
    if (result.isSuccess) {
      showSnackbar({ message: 'Visit closed' });
      onClose();
    } else if (result.failure.field === 'departureTime') {
      setError('departureTime', { message: result.failure.userMessage });
    }
  });

  return (
    <ModalSheet
      title="Close this visit?"
      subtitle={`Arrival: ${formatRelativeDateTime(arrivedAt, now, timeZone)}`}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Save and close visit"
          failure={failure?.field ? null : failure}
          onPress={() => closeVisit()}
        />
      }
    >
      <InlineMessage
        tone="warning"
        message="Check first that the carer is safe. The leaving time is final, and is used for their pay."
      />
      <DateTimeRow
        dateInput={<ControlledDateInput control={control} name="departureDate" label="Left on" />}
        timeInput={<ControlledTimeInput control={control} name="departureTime" label="Left at" />}
      />
      <ControlledTextInput
        control={control}
        name="reason"
        label="Reason"
        hint="Why didn’t the carer end it?"
      />
    </ModalSheet>
  );
}
