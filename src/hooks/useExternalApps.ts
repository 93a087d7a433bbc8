import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import type { ExternalApps } from '@/src/platform/externalApps';

/** Returns `ExternalApps` whose methods tell the user about a failure instead of rejecting. */
export function useExternalApps(): ExternalApps {
  const { externalApps } = useServices();
  const showSnackbar = useSnackbar();

  function reportFailure(request: Promise<void>, message: string): Promise<void> {
    return request.catch(() => {
      showSnackbar({ tone: 'danger', message });
    });
  }

  return {
    callPhone: (phoneNumber) =>
      reportFailure(
        externalApps.callPhone(phoneNumber),
        `Couldn’t start the call. Dial ${phoneNumber}.`,
      ),
    composeSms: (phoneNumber, body) =>
      reportFailure(
        externalApps.composeSms(phoneNumber, body),
        `Couldn’t open a text to ${phoneNumber}.`,
      ),
    openDirections: (destination) =>
      reportFailure(externalApps.openDirections(destination), 'Couldn’t open a maps app.'),
    openAppSettings: () =>
      reportFailure(
        externalApps.openAppSettings(),
        'Open your phone’s Settings and find Homeround.',
      ),
    shareText: (text) => reportFailure(externalApps.shareText(text), 'Couldn’t open sharing.'),
  };
}
