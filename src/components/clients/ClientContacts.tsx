import { ContactListItem } from './ContactListItem';
import { ListCard } from '../shared/ListCard';
import { SectionHeader } from '../shared/SectionHeader';
import type { Client } from '@/src/domain/clients/client';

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
