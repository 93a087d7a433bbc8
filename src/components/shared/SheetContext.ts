import { createContext } from 'react';

/** Non-null inside a `ModalSheet`, where a text input must report its focus to the sheet. */
export const SheetContext = createContext<{ scrollToFocusedInput: () => void } | null>(null);
