export { ClientListScreen as default } from '@/src/screens/clients/ClientListScreen';
