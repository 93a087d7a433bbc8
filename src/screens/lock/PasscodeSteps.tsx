import { Platform } from 'react-native';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';

const STEPS = [
  'Open your phone’s Settings',
  Platform.select({
    ios: 'Search for “Passcode” and turn it on',
    default: 'Search for “Screen lock” and choose a PIN',
  }),
  'Come back to Homeround',
];

export function PasscodeSteps() {
  return STEPS.map((step, index) => (
    <ListItem
      key={step}
      isCompact
      leading={<IconCircle size="small" text={String(index + 1)} />}
      title={step}
    />
  ));
}
