export { EraseClientScreen as default } from '@/src/screens/privacy/EraseClientScreen';
