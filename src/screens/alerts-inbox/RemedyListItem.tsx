import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import type { PressHandler } from '@/src/components/shared/usePressGuard';
import type { IconName } from '@/src/design-system/Icon';

interface RemedyListItemProps {
  icon: IconName;
  title: string;
  description: string;
  /** Why the remedy is unavailable. It replaces `description` and disables the row. */
  restriction: string | null;
  onPress: PressHandler;
}

export function RemedyListItem({
  icon,
  title,
  description,
  restriction,
  onPress,
}: RemedyListItemProps) {
  if (restriction !== null) {
    return (
      <ListItem
        leading={<IconCircle size="large" icon="ban" tone="neutral" />}
        title={title}
        titleTone="neutral"
        subtitle={restriction}
      />
    );
  }
  return (
    <ListItem
      leading={<IconCircle size="large" icon={icon} />}
      title={title}
      subtitle={description}
      onPress={onPress}
    />
  );
}
