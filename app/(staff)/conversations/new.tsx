export { NewMessageScreen as default } from '@/src/screens/messages/NewMessageScreen';
