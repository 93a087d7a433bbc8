import { CountTabs } from '@/src/components/shared/CountTabs';
import { VISIT_STATUS_TONES } from '@/src/components/visits/VisitStatusChip';
import type { BoardTab, UnfinishedVisits } from '@/src/domain/live-board/boardVisits';
import { VISIT_STATUS_LABELS } from '@/src/domain/visits/visitStatus';

const TABS: BoardTab[] = ['in_progress', 'late', 'missed', 'completed'];

interface BoardTabsProps {
  unfinishedVisits: UnfinishedVisits;
  completedCount: number;
  value: BoardTab;
  onChange: (tab: BoardTab) => void;
}

export function BoardTabs({ unfinishedVisits, completedCount, value, onChange }: BoardTabsProps) {
  const options = TABS.map((tab) => {
    const count = tab === 'completed' ? completedCount : unfinishedVisits[tab].length;
    const tone = count === 0 ? 'neutral' : VISIT_STATUS_TONES[tab];
    return { value: tab, label: VISIT_STATUS_LABELS[tab], tone, count };
  });
  return <CountTabs options={options} value={value} onChange={onChange} />;
}
