import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Column } from '@/src/design-system/layout';
import { formatAvailability, type Availability } from '@/src/domain/availability/availability';
import { findLaterRepeats } from '@/src/domain/availability/availabilityForm';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useRecords } from '@/src/hooks/useRecords';

interface DeleteButtonsProps {
  entry: Availability;
  onDeleted: () => void;
}

export function DeleteButtons({ entry, onDeleted }: DeleteButtonsProps) {
  const confirm = useConfirm();
  const dispatchAction = useDispatchAction();
  const laterRepeats = findLaterRepeats(entry, useRecords('availability'));
  const hasRepeats = laterRepeats.length > 0;
  const entryText = `“${formatAvailability(entry)}” on ${formatLongDay(entry.date)}`;
  const repeatsText = formatCount(laterRepeats.length, 'later repeat');

  async function deleteEntries(
    entries: readonly Availability[],
    description: string,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete availability?',
      message: `${description} will be removed from your diary.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    for (const { id } of entries) {
      const action = await dispatchAction({
        kind: 'deleteAvailability',
        payload: { availabilityId: id },
      });
      if (!action) return;
    }
    onDeleted();
  }

  return (
    <>
      {hasRepeats && (
        <InlineMessage
          icon="repeat"
          message="This entry repeats weekly. Your changes apply to this day only."
        />
      )}
      <Column>
        <Button
          variant="dangerText"
          label="Delete this entry"
          onPress={() => deleteEntries([entry], entryText)}
        />
        {hasRepeats && (
          <Button
            variant="dangerText"
            label={`Delete this and ${repeatsText}`}
            onPress={() =>
              deleteEntries([entry, ...laterRepeats], `${entryText} and ${repeatsText}`)
            }
          />
        )}
      </Column>
    </>
  );
}
