import { noop } from 'es-toolkit/function/noop';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Rejections are ignored: a device without a haptic engine must not fail the user's action.

export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}

export function playWarningHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(noop);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop);
}
