import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button, type LabeledAction } from '@/src/components/shared/Button';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import type { RefusalDetails } from '@/src/domain/schema/callable';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import {
  countOpenVisits,
  type VisitCounts,
  type VisitOwner,
} from '@/src/services/firestore/queries/admin';

interface RemovalSheetProps {
  title: string;
  owner: VisitOwner;
  action: LabeledAction;
  failure: RefusalDetails | null;
  onClose: () => void;
  /** Renders the consequences of `action`. */
  children: (counts: VisitCounts) => ReactNode;
}

/** Confirms archiving or deactivating a person. `action` is disabled until their visits are counted. */
export function RemovalSheet({
  title,
  owner,
  action,
  failure,
  onClose,
  children,
}: RemovalSheetProps) {
  const { clock } = useServices();
  const { database } = useSession();
  const counts = useFetchedData({
    queryKey: ['openVisitCounts', owner],
    queryFn: () => countOpenVisits(database, owner, clock.getNow()),
  });

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            variant="danger"
            failure={failure}
            offlineMessage="This needs a connection."
            isDisabled={!counts.data}
            {...action}
          />
          <Button variant="text" label="Go back" onPress={onClose} />
        </>
      }
    >
      {counts.data ? children(counts.data) : <QueryPlaceholder queries={[counts]} />}
    </ModalSheet>
  );
}
