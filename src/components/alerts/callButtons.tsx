import type { ComponentProps } from 'react';

import { Button } from '@/src/components/shared/Button';
import { useExternalApps } from '@/src/hooks/useExternalApps';

import { EMERGENCY_PHONE_NUMBER } from './EmergencyAdvice';

type ButtonAppearance = Pick<ComponentProps<typeof Button>, 'variant' | 'isExpanded'>;

/** `phone` is a prop because the root error fallback has no session context to read it from. */
export function CallManagerButton({ phone, ...appearance }: ButtonAppearance & { phone: string }) {
  const externalApps = useExternalApps();
  return (
    <Button
      {...appearance}
      icon="phone"
      label="Call manager"
      onPress={() => externalApps.callPhone(phone)}
    />
  );
}

export function CallEmergencyButton(appearance: ButtonAppearance) {
  const externalApps = useExternalApps();
  return (
    <Button
      {...appearance}
      icon="phone"
      label={`Call ${EMERGENCY_PHONE_NUMBER}`}
      onPress={() => externalApps.callPhone(EMERGENCY_PHONE_NUMBER)}
    />
  );
}
