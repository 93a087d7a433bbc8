export { LiveBoardScreen as default } from '@/src/screens/live-board/LiveBoardScreen';
