export { ThreadScreen as default } from '@/src/screens/thread/ThreadScreen';
