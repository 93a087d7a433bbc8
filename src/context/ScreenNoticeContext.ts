import { createContext, type ReactNode } from 'react';

/** The node that every `Screen` renders under its header, such as the offline notice. */
export const ScreenNoticeContext = createContext<ReactNode>(null);
