import { router } from 'expo-router';

import { Button, type LabeledAction } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { StartRestriction } from '@/src/domain/visits/startRestriction';
import { isVisitCurrent } from '@/src/domain/visits/visit';
import { useNow } from '@/src/hooks/useNow';
import { useVisitInProgress } from '@/src/hooks/useVisitInProgress';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { ArrivalProblemLinks } from './ArrivalProblemLinks';
import { useVisitStart } from './useVisitStart';

const RESTRICTION_APPEARANCES: Record<StartRestriction['cause'], { icon: IconName; tone: Tone }> = {
  status: { icon: 'calendar-xmark', tone: 'neutral' },
  day: { icon: 'calendar-day', tone: 'neutral' },
  other_visit: { icon: 'hourglass-half', tone: 'warning' },
  permission: { icon: 'location-dot', tone: 'warning' },
  position: { icon: 'location-crosshairs', tone: 'warning' },
};

export function StartVisitFooter({ visit, client }: VisitWithClient) {
  const now = useNow();
  const visitInProgress = useVisitInProgress();
  const { restriction, startVisit } = useVisitStart({ visit, client });

  function getRemedy({ cause }: StartRestriction): LabeledAction | undefined {
    if (cause === 'permission')
      return { label: 'Switch on', onPress: () => router.push('/location') };
    if (cause === 'other_visit' && visitInProgress) {
      return { label: 'Open it', onPress: () => router.push(`/visits/${visitInProgress.id}`) };
    }
    return undefined;
  }

  return (
    <>
      {restriction ? (
        <InlineMessage
          {...RESTRICTION_APPEARANCES[restriction.cause]}
          message={restriction.message}
          action={getRemedy(restriction)}
        />
      ) : (
        <InlineMessage tone="success" icon="location-crosshairs" message="You are at the address" />
      )}
      <Button label="Start visit" isDisabled={restriction !== null} onPress={startVisit} />
      {visit.status !== 'cancelled' && isVisitCurrent(visit, now) && (
        <ArrivalProblemLinks visit={visit} client={client} />
      )}
    </>
  );
}
