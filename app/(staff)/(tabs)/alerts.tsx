export { AlertsScreen as default } from '@/src/screens/alerts-inbox/AlertsScreen';
