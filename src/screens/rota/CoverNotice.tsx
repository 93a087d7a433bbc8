import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import type { RotaDay } from '@/src/domain/rota/rotaDay';
import { formatCount } from '@/src/domain/text/format';

export function CoverNotice({ rotaDay: { date, uncoveredVisits } }: { rotaDay: RotaDay }) {
  const visitCount = uncoveredVisits.length;
  if (visitCount === 0) return null;

  return (
    <InlineMessage
      tone="warning"
      icon="user-clock"
      message={
        uncoveredVisits.every((visit) => visit.carerId === null)
          ? `${formatCount(visitCount, 'visit has', 'visits have')} no carer`
          : `${formatCount(visitCount, 'visit needs', 'visits need')} cover`
      }
      action={{
        label: 'Find cover',
        onPress: () => router.push({ pathname: '/planning/cover', params: { date } }),
      }}
    />
  );
}
