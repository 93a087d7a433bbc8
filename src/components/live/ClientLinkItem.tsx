import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Column } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';
import type { Client } from '@/src/domain/clients/client';
import { formatAddress } from '@/src/domain/clients/formatClient';

import { WarningChips } from '../clients/WarningChips';
import { Avatar } from '../shared/Avatar';
import { CallButton } from '../shared/CallButton';
import { ListItem } from '../shared/ListItem';

/** A row that opens the client's record, with a button to call them. */
export function ClientLinkItem({ client }: { client: Client }) {
  const { phone } = client;
  return (
    <Column gap="sm" style={styles.item}>
      <ListItem
        isCompact
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={formatAddress(client.address)}
        action={phone !== null && <CallButton name={client.name} phone={phone} />}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
      <WarningChips warnings={client.warnings} />
    </Column>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md } });
