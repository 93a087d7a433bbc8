export { HomeRedirect as default } from '@/src/screens/shell/HomeRedirect';
