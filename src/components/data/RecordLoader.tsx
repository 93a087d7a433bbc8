import type { ReactNode } from 'react';

import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

import { navigateBack } from '../shared/BackButton';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { QueryPlaceholder } from './QueryPlaceholder';

interface RecordLoaderProps<Entity> {
  collection: CollectionDefinition<Entity>;
  id: string;
  /** The title of the screen that is shown while there is no record. */
  title: string;
  children: (entity: Entity) => ReactNode;
}

/** Renders the screen for a live record, or a loading, offline, error or not-found screen. */
export function RecordLoader<Entity>({
  collection,
  id,
  title,
  children,
}: RecordLoaderProps<Entity>) {
  const record = useLiveDocument(collection, id);
  if (record.data) return children(record.data);

  return (
    <Screen title={title}>
      {record.data === null ? (
        <EmptyState
          icon="file-circle-question"
          tone="neutral"
          title="This record no longer exists"
          message="It may have been erased."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryPlaceholder queries={[record]} />
      )}
    </Screen>
  );
}
