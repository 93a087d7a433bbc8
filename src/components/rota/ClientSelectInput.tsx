import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { useClientById } from '@/src/hooks/useClientsById';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { buildClientListQuery } from '@/src/services/firestore/queries/admin';
import { limitQuery } from '@/src/services/firestore/queryOperations';

import type { PickerFieldProps } from '../form/PickerInput';
import { SelectInput } from '../form/SelectInput';
import { MAX_VISIBLE_OPTION_COUNT } from '../form/SelectSheet';
import { Avatar } from '../shared/Avatar';

/** One more than the sheet lists, so that it tells the user to search for the rest. */
const MAX_CLIENT_COUNT = MAX_VISIBLE_OPTION_COUNT + 1;

interface ClientSelectInputProps extends Partial<PickerFieldProps> {
  value: string | null;
  onChange: (clientId: string) => void;
  /** Also lists archived clients, for filtering past records. */
  isArchivedListed?: boolean;
}

/** Chooses a client. The search runs on the server. */
export function ClientSelectInput({
  isArchivedListed = false,
  ...inputProps
}: ClientSelectInputProps) {
  const { database } = useSession();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const query = buildClientListQuery(
    database,
    isArchivedListed ? 'all' : 'active',
    useDebouncedValue(searchText),
  );
  const clients = useLiveQuery(limitQuery(query, MAX_CLIENT_COUNT));
  const selectedClient = useClientById(inputProps.value);

  function getEmptyMessage(): string {
    if (!clients.data) return 'Couldn’t load your clients. Check your connection.';
    return searchText ? 'No client has that name' : 'No clients yet. Add one in Admin.';
  }

  return (
    <SelectInput
      label="Client"
      placeholder="Choose a client"
      options={(clients.data ?? []).map(({ id, name, address, archived }) => ({
        value: id,
        label: name,
        description: compact([archived && 'Archived', splitAddress(address).street]).join(' · '),
        leading: <Avatar name={name} size="medium" />,
      }))}
      search={{ text: searchText, onChangeText: setSearchText }}
      isLoading={isOnline && !clients.data && !clients.hasError}
      emptyMessage={getEmptyMessage()}
      selectedLabel={selectedClient?.name}
      {...inputProps}
    />
  );
}
