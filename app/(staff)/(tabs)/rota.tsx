export { RotaScreen as default } from '@/src/screens/rota/RotaScreen';
