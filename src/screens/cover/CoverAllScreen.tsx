import { router, useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import {
  proposeCover,
  toAssignments,
  type CoverChoices,
  type CoverProposal,
} from '@/src/domain/rota/proposeCover';
import { ASSIGN_VISITS, MAX_ASSIGNMENT_COUNT } from '@/src/domain/rota/rotaCallables';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay, formatTimeRange } from '@/src/domain/time/format';
import type { Visit } from '@/src/domain/visits/visit';
import { useCallable } from '@/src/hooks/useCallable';
import { useTimeZone } from '@/src/hooks/useProfile';

import { CandidateCards } from './CandidateCards';
import { ProposalItem } from './ProposalItem';
import { useCoverVisits, usePastVisits } from './useCoverVisits';

export function CoverAllScreen() {
  const { date, rotaDay, queries, visits: allVisits } = useCoverVisits();
  const visits = useMemo(() => allVisits.slice(0, MAX_ASSIGNMENT_COUNT), [allVisits]);
  const pastVisits = usePastVisits(visits);
  const timeZone = useTimeZone();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(ASSIGN_VISITS);
  const [choices, setChoices] = useState<CoverChoices>({});
  const [openVisitId, setOpenVisitId] = useState<string>();

  const proposals = useMemo(
    () => rotaDay && pastVisits.data && proposeCover(visits, rotaDay, pastVisits.data, choices),
    [choices, pastVisits.data, rotaDay, visits],
  );

  if (!proposals?.length) {
    return (
      <Screen
        title="Cover all"
        subtitle={formatLongDay(date)}
        footer={proposals && <Button label="Done" onPress={navigateBack} />}
      >
        {proposals ? (
          <EmptyState
            icon="check"
            tone="success"
            title="Nothing left to cover"
            message="None of these visits needs a carer now."
          />
        ) : (
          <QueryPlaceholder queries={[...queries, pastVisits]} />
        )}
      </Screen>
    );
  }

  const assignments = toAssignments(proposals);
  const uncoveredCount = allVisits.length - assignments.length;
  const openProposal = proposals.find(({ visit }) => visit.id === openVisitId);

  function formatVisit({ clientId, scheduledStart, scheduledEnd }: Visit): string {
    const clientName = rotaDay?.clientsById[clientId]?.name ?? 'Visit';
    return `${formatTimeRange(scheduledStart, scheduledEnd, timeZone)} · ${clientName}`;
  }

  function editProposal({ visit, freeCandidates }: CoverProposal): void {
    if (freeCandidates.length > 0) setOpenVisitId(visit.id);
    else router.push(`/planning/visits/${visit.id}`);
  }

  function chooseCarer(visitId: string, staffId: string | null): void {
    setChoices({ ...choices, [visitId]: staffId });
    setOpenVisitId(undefined);
  }

  async function confirmCover(): Promise<void> {
    const result = await sendRequest({ assignments });
    if (!result.isSuccess) return;
    showSnackbar({ message: `${formatCount(assignments.length, 'visit')} covered` });
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <Screen
      title="Cover all"
      subtitle={formatLongDay(date)}
      footer={
        assignments.length > 0 && (
          <SubmitButton
            label={`Confirm ${formatCount(assignments.length, 'visit')}`}
            failure={failure}
            onPress={confirmCover}
          />
        )
      }
    >
      {uncoveredCount === 0 ? (
        <InlineMessage tone="success" message="No clashes. Tap a visit to change its carer." />
      ) : (
        <InlineMessage
          tone="warning"
          message={`${formatCount(uncoveredCount, 'visit')} will still need cover after this.`}
        />
      )}
      {proposals.map((proposal) => (
        <ProposalItem
          key={proposal.visit.id}
          proposal={proposal}
          visitLabel={formatVisit(proposal.visit)}
          onPress={() => editProposal(proposal)}
        />
      ))}
      {openProposal && (
        <ModalSheet
          title="Choose a carer"
          subtitle={formatVisit(openProposal.visit)}
          onClose={() => setOpenVisitId(undefined)}
          footer={
            <Button
              variant="secondary"
              label="Leave uncovered"
              onPress={() => chooseCarer(openProposal.visit.id, null)}
            />
          }
        >
          <CandidateCards
            candidates={openProposal.freeCandidates}
            selectedStaffId={openProposal.candidate?.staff.id}
            onSelect={(staffId) => chooseCarer(openProposal.visit.id, staffId)}
          />
        </ModalSheet>
      )}
    </Screen>
  );
}
