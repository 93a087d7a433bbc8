import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { TaskResultIcon } from '@/src/components/visits/TaskResultIcon';
import { formatTaskResult } from '@/src/domain/visits/formatTaskResult';
import type { Visit } from '@/src/domain/visits/visit';
import { hasStarted } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';

export function RecordTasks({ visit: { status, tasks, taskResults } }: { visit: Visit }) {
  const timeZone = useTimeZone();
  if (tasks.length === 0) return null;

  const doneCount = tasks.filter((task) => taskResults[task.id]?.done).length;
  const unmarkedText = status === 'completed' ? 'Not marked' : null;
  return (
    <>
      <SectionHeader
        title="Tasks"
        detail={hasStarted(status) ? `${doneCount} of ${tasks.length} done` : undefined}
      />
      <ListCard>
        {tasks.map(({ id, title }) => (
          <ListItem
            key={id}
            leading={<TaskResultIcon done={taskResults[id]?.done ?? null} />}
            title={title}
            subtitle={formatTaskResult(taskResults[id], timeZone) ?? unmarkedText}
          />
        ))}
      </ListCard>
    </>
  );
}
