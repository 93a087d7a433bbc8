import { router } from 'expo-router';

import { InlineMessage } from '../shared/InlineMessage';

export function MissingPinNotice({ clientId }: { clientId: string }) {
  return (
    <InlineMessage
      tone="warning"
      icon="location-dot"
      message="Carers can’t start visits until the pin is on the front door."
      action={{ label: 'Place pin', onPress: () => router.push(`/clients/${clientId}/edit`) }}
    />
  );
}
