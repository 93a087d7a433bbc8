import { useExternalApps } from '@/src/hooks/useExternalApps';

import { IconButton } from './IconButton';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const externalApps = useExternalApps();
  return (
    <IconButton icon="phone" label={`Call ${name}`} onPress={() => externalApps.callPhone(phone)} />
  );
}
