export { NewClientScreen as default } from '@/src/screens/clients/ClientFormScreens';
