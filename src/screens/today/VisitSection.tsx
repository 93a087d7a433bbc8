import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import type { TravelEstimate } from '@/src/domain/geo/travel';
import { formatCount } from '@/src/domain/text/format';
import type { Visit } from '@/src/domain/visits/visit';

import { TodayVisitItem } from './TodayVisitItem';

interface VisitSectionProps {
  title: string;
  visits: readonly Visit[];
  travelLegs?: ReadonlyMap<string, TravelEstimate>;
  now: Date;
}

export function VisitSection({ title, visits, travelLegs, now }: VisitSectionProps) {
  if (visits.length === 0) return null;

  const visitCount = formatCount(visits.length, 'visit');
  return (
    <>
      <SectionHeader
        title={title}
        detail={travelLegs ? `${visitCount} · travel estimated` : visitCount}
      />
      <ListCard>
        {visits.map((visit) => (
          <TodayVisitItem
            key={visit.id}
            visit={visit}
            travel={travelLegs?.get(visit.id)}
            now={now}
          />
        ))}
      </ListCard>
    </>
  );
}
