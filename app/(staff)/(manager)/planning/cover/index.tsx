export { FindCoverScreen as default } from '@/src/screens/cover/FindCoverScreen';
