import type { Client } from '@/src/domain/clients/client';

import { ListCard } from '../shared/ListCard';
import { SectionHeader } from '../shared/SectionHeader';
import { ContactListItem } from './ContactListItem';

export function ClientContacts({ client }: { client: Client }) {
  if (client.contacts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Contacts" />
      <ListCard>
        {client.contacts.map((contact, index) => (
          <ContactListItem key={index} contact={contact} />
        ))}
      </ListCard>
    </>
  );
}
