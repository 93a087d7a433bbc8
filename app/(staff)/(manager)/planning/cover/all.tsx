export { CoverAllScreen as default } from '@/src/screens/cover/CoverAllScreen';
