export { ImportMenuScreen as default } from '@/src/screens/import/ImportMenuScreen';
