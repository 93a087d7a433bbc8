export { ClientScreen as default } from '@/src/screens/clients/ClientScreen';
