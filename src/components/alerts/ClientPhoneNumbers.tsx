import type { Client } from '@/src/domain/clients/client';
import { preventLineBreaks } from '@/src/domain/text/format';
import { useExternalApps } from '@/src/hooks/useExternalApps';

import { ContactListItem } from '../clients/ContactListItem';
import { IconCircle } from '../shared/IconCircle';
import { InlineMessage } from '../shared/InlineMessage';
import { ListCard } from '../shared/ListCard';
import { ListItem } from '../shared/ListItem';

/** The client's own number, then their contacts. A tap calls. */
export function ClientPhoneNumbers({ client }: { client: Client }) {
  const externalApps = useExternalApps();
  const { name, phone, contacts } = client;
  if (phone === null && contacts.length === 0) {
    return <InlineMessage icon="phone-slash" message={`No phone numbers are saved for ${name}.`} />;
  }

  return (
    <ListCard>
      {phone !== null && (
        <ListItem
          aria-label={`Call ${name}`}
          leading={<IconCircle icon="phone" tone="success" />}
          title={name}
          subtitle={`Client · ${preventLineBreaks(phone)}`}
          onPress={() => externalApps.callPhone(phone)}
        />
      )}
      {contacts.map((contact, index) => (
        <ContactListItem key={index} contact={contact} />
      ))}
    </ListCard>
  );
}
