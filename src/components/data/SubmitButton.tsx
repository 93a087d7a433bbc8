import type { ComponentProps } from 'react';

import type { RefusalDetails } from '@/src/domain/schema/callable';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { Button } from '../shared/Button';
import { InlineMessage } from '../shared/InlineMessage';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** The `failure` of `useCallable`. */
  failure: RefusalDetails | null;
  /** Replaces the default, which assumes a form, for an action that has no input. */
  offlineMessage?: string;
}

/** The button of an action that needs a connection, under the reason why it failed or is disabled. */
export function SubmitButton({
  failure,
  offlineMessage = 'This needs a connection. What you entered stays here.',
  isDisabled = false,
  ...buttonProps
}: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline && failure && <InlineMessage tone="danger" message={failure.userMessage} />}
      {!isOnline && <InlineMessage tone="warning" icon="cloud" message={offlineMessage} />}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
