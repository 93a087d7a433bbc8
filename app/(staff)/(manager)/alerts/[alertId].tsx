export { AlertScreen as default } from '@/src/screens/alerts-inbox/AlertScreen';
