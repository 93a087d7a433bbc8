import { ConnectionNotice } from './ConnectionNotice';
import { ProblemNotice } from './ProblemNotice';

/** Tells the user, on every screen, that updates are unsent or rejected, or that the clock is wrong. */
export function SyncNotice() {
  return (
    <>
      <ConnectionNotice />
      <ProblemNotice />
    </>
  );
}
