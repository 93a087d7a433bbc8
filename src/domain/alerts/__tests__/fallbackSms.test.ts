import { describe, expect, it } from 'vitest';

import { buildClient, buildOrganisation, buildStaff } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import { formatFallbackSms } from '../fallbackSms';

const PROFILE = { staff: buildStaff(), organisation: buildOrganisation() };
const CREATED_AT = new Date('2027-01-12T10:33Z');
const FALL = buildAlert({
  createdAt: CREATED_AT,
  description: 'Sore wrist',
  position: { lat: 53.8268, lng: -1.5031, accuracyM: 8, at: CREATED_AT },
});
const SOS = { ...FALL, category: 'sos' } as const;
const CLIENT = buildClient({ address: '14 Alder Grove', lat: 53.8268, lng: -1.5031 });
const LOCATION = { client: CLIENT, lastPosition: null };
const LAST_POSITION = { lat: 53.9, lng: -1.6, accuracyM: 8, at: new Date('2027-01-12T10:35Z') };

describe('formatFallbackSms', () => {
  it('says where the raiser of an SOS is', () => {
    expect(formatFallbackSms(SOS, PROFILE, LOCATION)).toBe(
      'SOS from Amy Khan at 10:33. I need help. I am at 14 Alder Grove. My location at 10:33: https://maps.google.com/?q=53.82680,-1.50310',
    );
  });

  it.each([
    ['no position', null],
    ['an older position', SOS.position],
  ])('links to lastPosition if the SOS has %s', (_description, position) => {
    const location = { ...LOCATION, lastPosition: LAST_POSITION };

    expect(formatFallbackSms({ ...SOS, position }, PROFILE, location)).toContain(
      'My location at 10:35: https://maps.google.com/?q=53.90000,-1.60000',
    );
  });

  it('links to the position of the SOS if lastPosition is older', () => {
    const lastPosition = { ...LAST_POSITION, at: new Date('2027-01-12T10:30Z') };

    expect(formatFallbackSms(SOS, PROFILE, { ...LOCATION, lastPosition })).toContain('q=53.82680');
  });

  it('omits the address once lastPosition is outside its geofence', () => {
    const location = { ...LOCATION, lastPosition: LAST_POSITION };

    expect(formatFallbackSms(SOS, PROFILE, location)).not.toContain(CLIENT.address);
  });

  it('has no link without a position', () => {
    expect(formatFallbackSms({ ...SOS, position: null }, PROFILE, LOCATION)).toBe(
      'SOS from Amy Khan at 10:33. I need help. I am at 14 Alder Grove.',
    );
  });

  it('holds no client data for another category', () => {
    expect(formatFallbackSms(FALL, PROFILE, { ...LOCATION, lastPosition: LAST_POSITION })).toBe(
      'This is Amy Khan. I raised an alert in Homeround at 10:33. Please call me.',
    );
  });
});
