import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '@/src/domain/geo/coordinates';

import type { ExternalApps } from '../externalApps';

/** Removes spaces and punctuation, which are invalid in `tel:` and `sms:` URLs. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}

function toMapsQuery(destination: Coordinates | string): string {
  if (typeof destination === 'string') return destination;
  // `toFixed` avoids exponent notation for a longitude close to the Greenwich meridian.
  return `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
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
    async openDirections(destination) {
      const query = encodeURIComponent(toMapsQuery(destination));
      await Linking.openURL(
        Platform.OS === 'ios'
          ? `https://maps.apple.com/?daddr=${query}`
          : `https://www.google.com/maps/dir/?api=1&destination=${query}`,
      );
    },
    openAppSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
