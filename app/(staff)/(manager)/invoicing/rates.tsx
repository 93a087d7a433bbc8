export { ChargeRatesScreen as default } from '@/src/screens/rates/ChargeRatesScreen';
