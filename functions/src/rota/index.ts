export { markAbsence, removeAbsence } from './absences';
export { addSecondCarer } from './addSecondCarer';
export { assignVisits } from './assignVisits';
export { cancelVisit } from './cancelVisit';
export { createVisit } from './createVisit';
export { generateRecurringVisits } from './generateRecurringVisits';
export { setClientPause } from './setClientPause';
export { updateVisit } from './updateVisit';
