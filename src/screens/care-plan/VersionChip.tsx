import { Chip } from '@/src/components/shared/Chip';
import type { CarePlan } from '@/src/domain/clients/carePlan';
import { formatDateWithYear } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { useTimeZone } from '@/src/hooks/useProfile';

export function VersionChip({ carePlan }: { carePlan: CarePlan }) {
  const date = formatDateWithYear(toLocalDate(carePlan.updatedAt, useTimeZone()));
  return <Chip tone="info" label={`Version ${carePlan.version} · ${date}`} />;
}
