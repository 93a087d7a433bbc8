import { Linking, Platform, Share } from 'react-native';

import type { ExternalApps } from '../externalApps';

/** Removes spaces and punctuation, which are invalid in `tel:` and `sms:` URLs. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}

export function createNativeExternalApps(): ExternalApps {
  return {
    async callPhone(phoneNumber) {
      await Linking.openURL(`tel:${toDialString(phoneNumber)}`);
    },
    async composeSms(phoneNumber, body) {
      const separator = Platform.OS === 'ios' ? '&' : '?';
      await Linking.openURL(
        `sms:${toDialString(phoneNumber)}${separator}body=${encodeURIComponent(body)}`,
      );
    },
    async openDirections({ lat, lng }) {
      // `toFixed` avoids exponent notation for a longitude close to the Greenwich meridian.
      const destination = encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`);
      await Linking.openURL(
        Platform.OS === 'ios'
          ? `https://maps.apple.com/?daddr=${destination}`
          : `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
      );
    },
    openAppSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
