export { AlertDeliveryScreen as default } from '@/src/screens/alert-delivery/AlertDeliveryScreen';
