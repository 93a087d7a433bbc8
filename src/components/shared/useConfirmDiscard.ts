import { useConfirm } from './ConfirmDialog';

const DEFAULT_WORDING = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
export type DiscardWording = typeof DEFAULT_WORDING;

/** Returns a function that resolves to whether the user agrees to discard unsaved input. */
export function useConfirmDiscard(wording = DEFAULT_WORDING): () => Promise<boolean> {
  const confirm = useConfirm();
  return () => confirm({ ...wording, isDestructive: true });
}
