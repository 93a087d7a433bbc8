export { PayRatesScreen as default } from '@/src/screens/rates/PayRatesScreen';
