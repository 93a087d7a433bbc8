export { DiaryScreen as default } from '@/src/screens/diary/DiaryScreen';
