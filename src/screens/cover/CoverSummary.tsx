import { router } from 'expo-router';

import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import type { RotaDay } from '@/src/domain/rota/rotaDay';
import { formatCount, getFirstName } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { addLocalDays, formatLocalDate } from '@/src/domain/time/zonedTime';

interface CoverSummaryProps {
  rotaDay: RotaDay;
  /** The absent carer, if only their visits were being covered. */
  carerId: string | undefined;
  skippedCount: number;
  onRestart: () => void;
}

export function CoverSummary({ rotaDay, carerId, skippedCount, onRestart }: CoverSummaryProps) {
  const carerDay = rotaDay.carerDays.find(({ staff }) => staff.id === carerId);
  const isAbsentNextDay = carerDay?.unavailableRanges.some(({ end }) => end > rotaDay.dayRange.end);
  const nextDate = addLocalDays(rotaDay.date, 1);
  const subject = carerDay
    ? `All of ${getFirstName(carerDay.staff.displayName)}’s upcoming visits`
    : 'All upcoming visits';

  return (
    <Screen
      title="Find cover"
      subtitle={formatLongDay(rotaDay.date)}
      footer={
        <>
          {isAbsentNextDay && (
            <Button
              label={`Go on to ${formatLocalDate(nextDate, 'EEEE')}`}
              onPress={() =>
                router.replace({ pathname: '/planning/cover', params: { date: nextDate, carerId } })
              }
            />
          )}
          <Button
            variant={isAbsentNextDay ? 'secondary' : 'primary'}
            label="Done"
            onPress={navigateBack}
          />
        </>
      }
    >
      {skippedCount > 0 ? (
        <EmptyState
          icon="user-clock"
          tone="warning"
          title={`${formatCount(skippedCount, 'visit still needs', 'visits still need')} cover`}
          message="The rota will keep reminding you."
          action={{ label: 'Look again', onPress: onRestart }}
        />
      ) : (
        <EmptyState
          icon="check"
          tone="success"
          title="All covered"
          message={`${subject} on this day have a carer.`}
        />
      )}
    </Screen>
  );
}
