import { EmptyState } from './EmptyState';
import type { PressHandler } from './usePressGuard';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: PressHandler;
}

export function ErrorState({ title = 'We couldn’t load this', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
