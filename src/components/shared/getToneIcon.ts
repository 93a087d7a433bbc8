import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';

const STATUS_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
};

/** Returns the icon that conveys `tone` without colour. */
export function getToneIcon(tone: Tone): IconName {
  return STATUS_ICONS[tone] ?? 'circle-info';
}
