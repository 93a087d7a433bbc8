import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/src/context/ServicesContext';
import { getExpectedDeparture } from '@/src/domain/visit-records/attendanceTimes';
import { REBOOK_VISIT } from '@/src/domain/visit-records/visitRemedies';
import type { Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';
import { useNow } from '@/src/hooks/useNow';

import { SubmitButton } from '../data/SubmitButton';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { ControlledCarerSelectInput } from '../rota/ControlledCarerSelectInput';
import { Card } from '../shared/Card';
import { ModalSheet } from '../shared/ModalSheet';
import { useSnackbar } from '../shared/Snackbar';
import { PlannedTimes } from './PlannedTimes';

export function RebookVisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { crypto } = useServices();
  const now = useNow();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(REBOOK_VISIT);
  const [newVisitId] = useState(() => crypto.generateUuid());
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(REBOOK_VISIT.inputSchema),
    defaultValues: { visitId: visit.id, newVisitId, carerId: visit.carerId ?? '' },
  });

  const rebookVisit = handleSubmit(async (input) => {
    if (!(await sendRequest(input)).isSuccess) return;
    showSnackbar({ message: 'Visit rebooked' });
    onClose();
  });

  return (
    <ModalSheet
      title="Rebook for now"
      subtitle="The missed visit stays on record."
      onClose={onClose}
      footer={<SubmitButton label="Rebook visit" failure={failure} onPress={() => rebookVisit()} />}
    >
      <Card variant="inset">
        <PlannedTimes start={now} end={getExpectedDeparture(visit, now)} />
      </Card>
      <ControlledCarerSelectInput control={control} name="carerId" />
    </ModalSheet>
  );
}
