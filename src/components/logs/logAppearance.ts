import type { IconName } from '@/src/design-system/Icon';
import type { LogType } from '@/src/domain/logs/observationLog';

export const LOG_ICONS: Record<LogType, IconName> = {
  weight: 'weight-scale',
  pain: 'heart-pulse',
  temperature: 'temperature-half',
  fluid: 'glass-water',
  note: 'note-sticky',
};
