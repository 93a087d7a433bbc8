export { VisitMapScreen as default } from '@/src/screens/map/VisitMapScreen';
