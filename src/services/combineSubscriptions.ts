import type { Unsubscribe } from '@/src/platform/unsubscribe';

/** Returns one function that ends all of `subscriptions`. */
export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
