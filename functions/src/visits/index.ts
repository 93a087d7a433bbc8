export { onVisitUpdated } from './onVisitUpdated';
