import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { formatSeriesEditResult } from '@/src/domain/rota/formatSeries';
import { isActivePartner } from '@/src/domain/rota/pairVisits';
import { CANCEL_VISIT, cancellationSchema } from '@/src/domain/rota/rotaCallables';
import { formatLongDay, formatTimeRange } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useTimeZone } from '@/src/hooks/useProfile';

import { SubmitButton } from '../data/SubmitButton';
import { ChoiceChips } from '../form/ChoiceChips';
import { ControlledTextInput } from '../form/ControlledTextInput';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { Button } from '../shared/Button';
import { InlineMessage } from '../shared/InlineMessage';
import { ModalSheet } from '../shared/ModalSheet';
import { useSnackbar } from '../shared/Snackbar';
import { EditScopeInput } from './EditScopeInput';

const COMMON_REASONS = ['Client cancelled', 'Family visiting', 'Appointment', 'Booked by mistake'];

export function CancelVisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(CANCEL_VISIT);
  const partner = useLiveDocument(VISITS, visit.pairedVisitId).data;
  const [initialRevision] = useState(visit.revision);
  const { control, handleSubmit, setValue } = useForm({
    resolver: createSchemaResolver(cancellationSchema),
    defaultValues: { scope: 'visit', reason: '' },
  });
  const [scope, reason] = useWatch({ control, name: ['scope', 'reason'] });
  const isSingleVisit = scope === 'visit';

  const cancelVisit = handleSubmit(async (values) => {
    const result = await sendRequest({ ...values, visitId: visit.id, revision: initialRevision });
    if (!result.isSuccess) return;
    const message = isSingleVisit ? 'Visit cancelled' : 'Visits cancelled';
    showSnackbar({ message: formatSeriesEditResult(message, result.output) });
    onClose();
  });

  const day = formatLongDay(toLocalDate(visit.scheduledStart, timeZone));
  return (
    <ModalSheet
      title="Cancel this visit?"
      subtitle={`${day} · ${formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone)}`}
      hasUnsavedText={Boolean(reason && !COMMON_REASONS.includes(reason))}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            variant="danger"
            label={isSingleVisit ? 'Cancel visit' : 'Cancel this and following'}
            failure={failure}
            onPress={() => cancelVisit()}
          />
          <Button variant="text" label="Keep it" onPress={onClose} />
        </>
      }
    >
      {isActivePartner(partner) && (
        <InlineMessage
          icon="user-group"
          message={`${partner.carerId ? getStaffName(partner.carerId) : 'The second carer'}’s visit stays until you cancel it too.`}
        />
      )}
      {visit.seriesDate !== null && (
        <EditScopeInput
          value={scope}
          onChange={(value) => setValue('scope', value)}
          seriesDate={visit.seriesDate}
        />
      )}
      <ChoiceChips
        label="Why is it cancelled?"
        options={COMMON_REASONS.map((label) => ({ label, value: label }))}
        value={reason ?? null}
        onChange={(value) => setValue('reason', value)}
      />
      <ControlledTextInput
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="Or type your own"
      />
    </ModalSheet>
  );
}
