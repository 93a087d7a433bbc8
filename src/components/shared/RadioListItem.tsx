import type { ComponentProps } from 'react';

import { Icon } from '@/src/design-system/Icon';

import { ListItem } from './ListItem';

interface RadioListItemProps extends Pick<
  ComponentProps<typeof ListItem>,
  'title' | 'subtitle' | 'leading' | 'onPress'
> {
  isSelected: boolean;
}

/** One option of a single-choice list. */
export function RadioListItem({ isSelected, ...listItemProps }: RadioListItemProps) {
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      action={isSelected && <Icon name="check" color="primary" />}
      hasChevron={false}
      {...listItemProps}
    />
  );
}
