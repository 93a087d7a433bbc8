import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { PinState } from '@/src/domain/clients/pinState';

interface PinDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  instruction: string;
}

const PENDING = { icon: 'magnifying-glass', tone: 'neutral' } as const;
const ACTION_REQUIRED = { icon: 'triangle-exclamation', tone: 'warning' } as const;
const READY = { icon: 'check', tone: 'success' } as const;

export function describePinState({ status, matchedText }: PinState): PinDescription {
  switch (status) {
    case 'no_address':
      return {
        ...PENDING,
        title: 'No pin yet',
        instruction: 'Type the address to find it on the map',
      };
    case 'searching':
      return {
        ...PENDING,
        title: 'Finding the address…',
        instruction: 'A postcode gives the best match',
      };
    case 'lookup_failed':
      return {
        ...ACTION_REQUIRED,
        title: 'Couldn’t look up the address',
        instruction: 'Check your connection and try again',
      };
    case 'not_found':
      return {
        ...ACTION_REQUIRED,
        title: 'No postcode or town found',
        instruction: 'Check the address, or zoom in and tap the front door',
      };
    case 'town':
      return {
        ...ACTION_REQUIRED,
        title: `Only found ${matchedText ?? 'the town'}`,
        instruction: 'Check the postcode, or move the pin onto the front door',
      };
    case 'address_changed':
      return {
        ...ACTION_REQUIRED,
        title: 'The address has changed',
        instruction: 'Is this pin still on the front door?',
      };
    case 'postcode':
      return {
        ...READY,
        title: matchedText ? `Found ${matchedText}` : 'Pin set from the postcode',
        instruction: 'Tap the front door, or drag the pin onto it',
      };
    case 'manual':
      return {
        ...READY,
        title: 'Pin placed by hand',
        instruction: 'Tap the map or drag the pin to move it',
      };
  }
}
