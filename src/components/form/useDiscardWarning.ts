import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useConfirmDiscard, type DiscardWording } from '@/src/components/shared/useConfirmDiscard';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * Returns `allowLeaving`: call it after a successful save, before navigating.
 */
export function useDiscardWarning(isDirty: boolean, wording?: DiscardWording): () => void {
  const confirmDiscard = useConfirmDiscard(wording);
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmLeaving(repeatNavigation: () => void) {
    if (!(await confirmDiscard())) return;
    setIsLeaving(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(isDirty && !isLeaving, ({ repeat }) => {
    void confirmLeaving(repeat);
  });

  return function allowLeaving() {
    setIsLeaving(true);
    disablePrevention();
  };
}
