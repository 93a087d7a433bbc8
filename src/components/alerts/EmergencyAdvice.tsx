import { useExternalApps } from '@/src/hooks/useExternalApps';

import { InlineMessage } from '../shared/InlineMessage';

export const EMERGENCY_PHONE_NUMBER = '999';

export function EmergencyAdvice() {
  const externalApps = useExternalApps();
  return (
    <InlineMessage
      icon="phone"
      message={`If life is at risk, call ${EMERGENCY_PHONE_NUMBER} first.`}
      action={{
        label: `Call ${EMERGENCY_PHONE_NUMBER}`,
        onPress: () => externalApps.callPhone(EMERGENCY_PHONE_NUMBER),
      }}
    />
  );
}
