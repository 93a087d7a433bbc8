export { YourDataScreen as default } from '@/src/screens/your-data/YourDataScreen';
