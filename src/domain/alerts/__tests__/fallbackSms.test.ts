import { describe, expect, it } from 'vitest';

import { buildOrganisation, buildStaff } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import { formatFallbackSms } from '../fallbackSms';

const PROFILE = { staff: buildStaff(), organisation: buildOrganisation() };
const CREATED_AT = new Date('2027-01-12T10:33Z');
const FALL = buildAlert({
  createdAt: CREATED_AT,
  description: 'Sore wrist',
  position: { lat: 53.8268, lng: -1.5031, accuracyM: 8, at: CREATED_AT },
});

describe('formatFallbackSms', () => {
  it('says where the raiser of an SOS is', () => {
    expect(formatFallbackSms({ ...FALL, category: 'sos' }, PROFILE, '14 Alder Grove')).toBe(
      'SOS from Amy Khan at 10:33. I need help. I am at 14 Alder Grove. https://maps.google.com/?q=53.82680,-1.50310',
    );
  });

  it('holds no client data for another category', () => {
    expect(formatFallbackSms(FALL, PROFILE, '14 Alder Grove')).toBe(
      'This is Amy Khan. I raised an alert in Homeround at 10:33. Please call me.',
    );
  });
});
