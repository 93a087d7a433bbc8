import { Avatar } from '@/src/components/shared/Avatar';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import type { CoverProposal } from '@/src/domain/rota/proposeCover';

import { CandidateReasons } from './CandidateReasons';

interface ProposalItemProps {
  proposal: CoverProposal;
  visitLabel: string;
  onPress: () => void;
}

export function ProposalItem({
  proposal: { candidate, freeCandidates },
  visitLabel,
  onPress,
}: ProposalItemProps) {
  if (!candidate) {
    return (
      <Card onPress={onPress}>
        <ListItem
          isCompact
          hasChevron
          leading={<IconCircle icon="user-clock" tone="warning" size="medium" />}
          title={freeCandidates.length === 0 ? 'Nobody is free' : 'Left uncovered'}
          titleTone="warning"
          subtitle={visitLabel}
        />
      </Card>
    );
  }
  return (
    <Card gap="sm" onPress={onPress}>
      <ListItem
        isCompact
        hasChevron
        leading={<Avatar name={candidate.staff.displayName} size="medium" />}
        title={candidate.staff.displayName}
        subtitle={visitLabel}
      />
      <CandidateReasons candidate={candidate} />
    </Card>
  );
}
