import { useState, type ReactNode } from 'react';

import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import type { Query } from '@/src/services/firestore/queryOperations';

import { SearchInput } from '../form/SearchInput';
import { CardList } from '../shared/CardList';
import { EmptyState } from '../shared/EmptyState';
import { QueryPlaceholder } from './QueryPlaceholder';

interface SearchableListProps<Entity> {
  searchLabel: string;
  /** Shown between the search input and the list. */
  header: ReactNode;
  buildQuery: (searchText: string) => Query<Entity>;
  renderItem: (entity: Entity) => ReactNode;
  /** Shown when the list is empty without a search. */
  emptyState: ReactNode;
}

/** A paged server-side list with a search by name, for a `Screen` with `isScrollable={false}`. */
export function SearchableList<Entity extends { id: string }>({
  searchLabel,
  header,
  buildQuery,
  renderItem,
  emptyState,
}: SearchableListProps<Entity>) {
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());
  const entities = usePagedQuery(buildQuery(searchText));

  function renderEmptyState(): ReactNode {
    if (!entities.data) return <QueryPlaceholder queries={[entities]} />;
    if (searchText === '') return emptyState;
    return (
      <EmptyState
        icon="magnifying-glass"
        tone="neutral"
        title="Nobody found"
        message={`No name in this list starts with “${searchText}”. Check the spelling, or try another list.`}
      />
    );
  }

  return (
    <>
      <SearchInput label={searchLabel} value={inputText} onChangeText={setInputText} />
      <CardList
        header={header}
        items={entities.data ?? []}
        getKey={(entity) => entity.id}
        renderItem={renderItem}
        emptyState={renderEmptyState()}
        isLoadingMore={entities.isLoadingMore}
        onEndReached={entities.loadMore}
      />
    </>
  );
}
