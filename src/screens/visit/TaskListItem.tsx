import { compact } from 'es-toolkit/array/compact';

import { IconButton } from '@/src/components/shared/IconButton';
import { ListItem } from '@/src/components/shared/ListItem';
import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { TaskResultIcon } from '@/src/components/visits/TaskResultIcon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatTaskResult } from '@/src/domain/visits/formatTaskResult';
import type { Task, Visit } from '@/src/domain/visits/visit';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useSyncState } from '@/src/hooks/useSyncState';

interface TaskListItemProps {
  visit: Visit;
  task: Task;
  onMarkDone: () => Promise<void>;
  onOpenOptions: () => void;
}

/** While the visit is in progress, one tap marks the task done and a later tap opens its options. */
export function TaskListItem({ visit, task, onMarkDone, onOpenOptions }: TaskListItemProps) {
  const result = visit.taskResults[task.id];
  const done = result?.done ?? null;
  const resultText = formatTaskResult(result, useTimeZone());
  const isPending = useSyncState((state) =>
    state.pendingActions.some(
      ({ kind, payload }) =>
        kind === 'markTask' && payload.visitId === visit.id && payload.task.id === task.id,
    ),
  );

  const subtitle = resultText !== null && (
    <Row gap="xs" wrap>
      <Text variant="meta">{resultText}</Text>
      {isPending && <QueuedMarker />}
    </Row>
  );

  if (visit.status !== 'in_progress') {
    return (
      <ListItem leading={<TaskResultIcon done={done} />} title={task.title} subtitle={subtitle} />
    );
  }
  return (
    <ListItem
      role="checkbox"
      aria-label={compact([task.title, resultText]).join(', ')}
      aria-checked={done === true}
      leading={<TaskResultIcon isEditable done={done} />}
      title={task.title}
      subtitle={subtitle}
      action={
        <IconButton
          variant="plain"
          icon="ellipsis"
          label={`Options for ${task.title}`}
          onPress={onOpenOptions}
        />
      }
      onPress={done === null ? onMarkDone : onOpenOptions}
    />
  );
}
