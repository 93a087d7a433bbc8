import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/src/components/shared/BackButton';

import { AlertDeliveryView } from './AlertDeliveryView';

export function AlertDeliveryScreen() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <AlertDeliveryView alertId={alertId} onClose={navigateBack} />;
}
