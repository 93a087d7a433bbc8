import { partition } from 'es-toolkit/array/partition';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { isFree, rankCarers } from '@/src/domain/rota/rankCarers';
import { ASSIGN_VISITS } from '@/src/domain/rota/rotaCallables';
import type { RotaDay, RotaStaff } from '@/src/domain/rota/rotaDay';
import { getFirstName } from '@/src/domain/text/format';
import type { Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';

import { BusyCarers } from './BusyCarers';
import { CandidateCards } from './CandidateCards';
import { CoverVisitCard } from './CoverVisitCard';
import { usePastVisits } from './useCoverVisits';

interface CoverStepProps {
  visit: Visit;
  rotaDay: RotaDay;
  subtitle: string;
  /** Shown under the visit. */
  notice: ReactNode;
  onAssigned: () => void;
  onSkip: () => void;
}

/** Ranks the carers for one visit. */
export function CoverStep({
  visit,
  rotaDay,
  subtitle,
  notice,
  onAssigned,
  onSkip,
}: CoverStepProps) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(ASSIGN_VISITS);
  const pastVisits = usePastVisits([visit]);
  const [chosenStaffId, setChosenStaffId] = useState<string>();

  const candidates = pastVisits.data ? rankCarers(visit, rotaDay, pastVisits.data) : [];
  const [freeCandidates, busyCandidates] = partition(candidates, isFree);
  const selection =
    freeCandidates.find(({ staff }) => staff.id === chosenStaffId) ?? freeCandidates[0];

  const openVisitForm = () => router.push(`/planning/visits/${visit.id}`);

  async function assignVisit({ id, displayName }: RotaStaff): Promise<void> {
    const assignment = { visitId: visit.id, revision: visit.revision, carerId: id };
    const result = await sendRequest({ assignments: [assignment] });
    if (!result.isSuccess) return;
    showSnackbar({ message: `Assigned to ${displayName}` });
    onAssigned();
  }

  return (
    <Screen
      title="Find cover"
      subtitle={subtitle}
      headerActions={<Button variant="text" label="Skip" onPress={onSkip} />}
      footer={
        selection && (
          <SubmitButton
            label={`Assign to ${getFirstName(selection.staff.displayName)}`}
            failure={failure}
            onPress={() => assignVisit(selection.staff)}
          />
        )
      }
    >
      <CoverVisitCard
        visit={visit}
        client={rotaDay.clientsById[visit.clientId]}
        onEdit={openVisitForm}
      />
      {notice}
      {!pastVisits.data && <QueryPlaceholder queries={[pastVisits]} />}
      {pastVisits.data && !selection && (
        <InlineMessage
          tone="warning"
          message="Nobody is free at this time."
          action={{ label: 'Change time', onPress: openVisitForm }}
        />
      )}
      {selection && <SectionHeader title="Best matches" />}
      <CandidateCards
        candidates={freeCandidates}
        selectedStaffId={selection?.staff.id}
        onSelect={setChosenStaffId}
      />
      <BusyCarers candidates={busyCandidates} clientsById={rotaDay.clientsById} />
    </Screen>
  );
}
