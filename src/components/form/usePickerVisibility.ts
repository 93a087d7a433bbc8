import { useState } from 'react';

import { useIsRouteFocused } from '@/src/components/shared/useIsRouteFocused';
import { useIsLocked } from '@/src/context/LockContext';

/** A system picker is drawn above the whole app, so it would cover the lock or a pushed screen. */
export function usePickerVisibility() {
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = useIsLocked();
  const isRouteFocused = useIsRouteFocused();

  return {
    isPickerVisible: isOpen && isRouteFocused && !isLocked,
    openPicker: () => setIsOpen(true),
    closePicker: () => setIsOpen(false),
  };
}
