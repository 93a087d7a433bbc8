export { LiveMapScreen as default } from '@/src/screens/live-board/LiveMapScreen';
