import { useState } from 'react';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { playSuccessHaptic } from '@/src/design-system/haptics';
import { createTaskRequest, type TaskMark } from '@/src/domain/sync/visitRequests';
import { getUnmarkedTasks, type Task, type Visit } from '@/src/domain/visits/visit';
import { hasStarted, isAwaitingStart } from '@/src/domain/visits/visitStatus';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';

import { TaskListItem } from './TaskListItem';
import { TaskSheet } from './TaskSheet';

export function TaskList({ visit }: { visit: Visit }) {
  const dispatchAction = useDispatchAction();
  const [selectedTask, setSelectedTask] = useState<Task | null>(null);

  async function markTask(task: Task, mark: TaskMark): Promise<void> {
    const action = await dispatchAction(createTaskRequest(visit, task, mark));
    if (!action) return;
    playSuccessHaptic();
    setSelectedTask(null);
  }

  return (
    <>
      <SectionHeader title="Tasks" detail={formatTaskProgress(visit)} />
      {visit.tasks.length === 0 ? (
        <InlineMessage
          tone="neutral"
          icon="list-check"
          message="No tasks are set. Follow the care plan."
        />
      ) : (
        <ListCard>
          {visit.tasks.map((task) => (
            <TaskListItem
              key={task.id}
              visit={visit}
              task={task}
              onMarkDone={() => markTask(task, { done: true, reasonNotDone: null })}
              onOpenOptions={() => setSelectedTask(task)}
            />
          ))}
        </ListCard>
      )}
      {selectedTask && (
        <TaskSheet
          task={selectedTask}
          result={visit.taskResults[selectedTask.id]}
          onMark={(mark) => markTask(selectedTask, mark)}
          onClose={() => setSelectedTask(null)}
        />
      )}
    </>
  );
}

function formatTaskProgress(visit: Visit): string | undefined {
  const taskCount = visit.tasks.length;
  if (taskCount === 0) return undefined;
  if (hasStarted(visit.status))
    return `${taskCount - getUnmarkedTasks(visit).length} of ${taskCount} marked`;
  return isAwaitingStart(visit.status) ? 'Start the visit to mark them' : undefined;
}
