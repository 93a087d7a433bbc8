export { EditClientScreen as default } from '@/src/screens/clients/ClientFormScreens';
