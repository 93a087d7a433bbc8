import { useState } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { EditScopeInput } from '@/src/components/rota/EditScopeInput';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import { ADD_SECOND_CARER, type EditScope } from '@/src/domain/rota/rotaCallables';
import type { Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';

import { ClashWarnings } from './ClashWarnings';

export function SecondCarerSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { crypto } = useServices();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(ADD_SECOND_CARER);
  const [id] = useState(() => crypto.generateUuid());
  const [carerId, setCarerId] = useState<string | null>(null);
  const [scope, setScope] = useState<EditScope>('visit');

  async function addSecondCarer(): Promise<void> {
    const result = await sendRequest({
      id,
      carerId,
      scope,
      visitId: visit.id,
      revision: visit.revision,
    });
    if (!result.isSuccess) return;
    showSnackbar({
      message: carerId ? 'Second carer added' : 'Second visit added. It needs a carer.',
    });
    onClose();
  }

  return (
    <ModalSheet
      title="Add a second carer"
      subtitle="They get their own visit, with the same times and tasks."
      onClose={onClose}
      footer={<SubmitButton label="Add second carer" failure={failure} onPress={addSecondCarer} />}
    >
      {visit.seriesId !== null && <EditScopeInput value={scope} onChange={setScope} />}
      <CarerSelectInput
        label="Second carer"
        placeholder="Choose later"
        value={carerId}
        excludedStaffId={visit.carerId}
        onChange={setCarerId}
        onClear={() => setCarerId(null)}
      />
      {carerId !== null && (
        <ClashWarnings carerId={carerId} visit={{ ...visit, id: visit.pairedVisitId ?? id }} />
      )}
    </ModalSheet>
  );
}
