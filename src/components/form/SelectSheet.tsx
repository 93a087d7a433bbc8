import { useState, type ReactNode } from 'react';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { RadioListItem } from '@/src/components/shared/RadioListItem';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import type { Option, OptionValue } from '@/src/components/shared/option';
import { ListSkeleton } from '@/src/components/shared/Skeleton';

import { filterOptions } from './filterOptions';
import { SearchInput } from './SearchInput';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
/** The rows are not virtualised, so options past this count are reached by searching. */
export const MAX_VISIBLE_OPTION_COUNT = 50;

export interface SelectOption<Value extends OptionValue> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value extends OptionValue> {
  options: readonly SelectOption<Value>[];
  /** Controls the search, for a server-side list. `options` is then shown unfiltered. */
  search?: { text: string; onChangeText: (text: string) => void };
  isLoading?: boolean;
  /** Shown when there is no option to list. */
  emptyMessage?: string;
}

interface SelectSheetProps<Value extends OptionValue> extends OptionListProps<Value> {
  title: string;
  value: Value | null;
  onSelect: (option: SelectOption<Value>) => void;
  onClose: () => void;
}

export function SelectSheet<Value extends OptionValue>({
  title,
  options,
  value,
  search,
  isLoading = false,
  emptyMessage = 'Nothing found',
  onSelect,
  onClose,
}: SelectSheetProps<Value>) {
  const [localSearchText, setLocalSearchText] = useState('');
  const isSearchable = search !== undefined || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const matches = filterOptions(options, localSearchText);

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      isFullHeight={isSearchable}
      header={
        isSearchable && (
          <SearchInput
            value={search?.text ?? localSearchText}
            onChangeText={search?.onChangeText ?? setLocalSearchText}
          />
        )
      }
    >
      <ListCard>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <RadioListItem
            key={option.value}
            isSelected={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListCard>
      {matches.length === 0 &&
        (isLoading ? <ListSkeleton /> : <InlineMessage message={emptyMessage} />)}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <InlineMessage
          icon="magnifying-glass"
          message={`Showing the first ${MAX_VISIBLE_OPTION_COUNT}. Search to find the rest.`}
        />
      )}
    </ModalSheet>
  );
}
