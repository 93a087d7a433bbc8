export { claimInvitation } from './claimInvitation';
