import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import type { SharedFile } from '@/src/platform/files';

/** Returns a function that opens the share sheet, and tells the user about a failure. */
export function useShareFile(): (file: SharedFile) => Promise<void> {
  const { files } = useServices();
  const showSnackbar = useSnackbar();

  return (file) =>
    files.shareFile(file).catch(() => {
      showSnackbar({
        tone: 'danger',
        message: 'Couldn’t share the file. Free some space and try again.',
      });
    });
}
