import { useState } from 'react';

import { Avatar } from '@/src/components/shared/Avatar';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { formatFreeTime } from '@/src/domain/rota/formatRota';
import type { Candidate } from '@/src/domain/rota/rankCarers';
import { useTimeZone } from '@/src/hooks/useProfile';

import { CandidateReasons } from './CandidateReasons';

const INITIAL_CARD_COUNT = 5;

interface CandidateCardsProps {
  /** Free carers, best first. */
  candidates: readonly Candidate[];
  selectedStaffId: string | undefined;
  onSelect: (staffId: string) => void;
}

export function CandidateCards({ candidates, selectedStaffId, onSelect }: CandidateCardsProps) {
  const timeZone = useTimeZone();
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);

  function selectCarer(staffId: string): void {
    playSelectionHaptic();
    onSelect(staffId);
  }

  return (
    <>
      {candidates.slice(0, cardCount).map((candidate) => {
        const { id, displayName } = candidate.staff;
        const isSelected = id === selectedStaffId;
        return (
          <Card key={id} isSelected={isSelected} onPress={() => selectCarer(id)}>
            <ListItem
              isCompact
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={formatFreeTime(candidate, timeZone)}
              action={isSelected && <IconCircle icon="check" tone="info" size="small" />}
            />
            <CandidateReasons candidate={candidate} />
          </Card>
        );
      })}
      {candidates.length > cardCount && (
        <Button
          variant="text"
          label="Show more carers"
          onPress={() => setCardCount(cardCount * 3)}
        />
      )}
    </>
  );
}
