import type { ComponentProps } from 'react';

import type { RefusalDetails } from '@/src/domain/schema/callable';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { Button } from '../shared/Button';
import { InlineMessage } from '../shared/InlineMessage';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** The `failure` of `useCallable`. */
  failure: RefusalDetails | null;
}

/** The button of a form that needs a connection, under the reason why it failed or is disabled. */
export function SubmitButton({ failure, isDisabled = false, ...buttonProps }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline && failure && <InlineMessage tone="danger" message={failure.userMessage} />}
      {!isOnline && (
        <InlineMessage
          tone="warning"
          icon="cloud"
          message="This needs a connection. What you entered stays here."
        />
      )}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
