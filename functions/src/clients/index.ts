export { saveClient } from './saveClient';
export { setClientArchived } from './setClientArchived';
