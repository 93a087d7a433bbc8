import { CONTACT_KIND_LABELS, type ClientContact } from '@/src/domain/clients/client';
import { preventLineBreaks } from '@/src/domain/text/format';
import { useExternalApps } from '@/src/hooks/useExternalApps';

import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';

/** A client's contact. A tap calls them. */
export function ContactListItem({ contact }: { contact: ClientContact }) {
  const externalApps = useExternalApps();
  const kindLabel = CONTACT_KIND_LABELS[contact.kind];
  return (
    <ListItem
      aria-label={`Call ${contact.name}, ${kindLabel}`}
      leading={<IconCircle icon="phone" tone="success" />}
      title={contact.name}
      subtitle={`${kindLabel} · ${preventLineBreaks(contact.phone)}`}
      onPress={() => externalApps.callPhone(contact.phone)}
    />
  );
}
