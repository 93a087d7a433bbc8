export { ManagerLayout as default } from '@/src/screens/shell/ManagerLayout';
