import { sortBy } from 'es-toolkit/array/sortBy';

import { Avatar } from '@/src/components/shared/Avatar';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { formatClash } from '@/src/domain/rota/formatRota';
import type { Candidate } from '@/src/domain/rota/rankCarers';
import type { RotaDay } from '@/src/domain/rota/rotaDay';
import { useTimeZone } from '@/src/hooks/useProfile';

const MAX_ROW_COUNT = 10;

interface BusyCarersProps {
  candidates: readonly Candidate[];
  clientsById: RotaDay['clientsById'];
}

/** Explains why carers are not offered, starting with those who know the client best. */
export function BusyCarers({ candidates, clientsById }: BusyCarersProps) {
  const timeZone = useTimeZone();
  if (candidates.length === 0) return null;

  const rows = sortBy(candidates, [(candidate) => -candidate.pastVisitCount]).slice(
    0,
    MAX_ROW_COUNT,
  );
  return (
    <>
      <SectionHeader
        title="Not free"
        detail={
          candidates.length > rows.length ? `${rows.length} of ${candidates.length}` : undefined
        }
      />
      <ListCard>
        {rows.map(({ staff, clashes: [clash] }) => (
          <ListItem
            key={staff.id}
            leading={<Avatar name={staff.displayName} tone="neutral" />}
            title={staff.displayName}
            subtitle={clash && formatClash(clash, clientsById, timeZone)}
          />
        ))}
      </ListCard>
    </>
  );
}
