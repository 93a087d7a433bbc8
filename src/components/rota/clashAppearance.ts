import type { IconName } from '@/src/design-system/Icon';
import type { Clash } from '@/src/domain/rota/clashes';

export const CLASH_APPEARANCES: Record<Clash['kind'], { label: string; icon: IconName }> = {
  unavailable: { label: 'Unavailable', icon: 'user-clock' },
  overlap: { label: 'Overlap', icon: 'triangle-exclamation' },
  travel: { label: 'Tight travel', icon: 'route' },
};
