import { Text } from '@/src/design-system/Text';

export function TravelEstimateNote() {
  return (
    <Text variant="meta" align="center">
      Travel is estimated from one client to the next. The journey from home isn’t counted.
    </Text>
  );
}
