import { describe, expect, it } from 'vitest';

import { buildClient } from '@/dev/fixtures/builders';

import { applyClientDetails, clientDetailsSchema, clientPinSchema } from '../clientDetails';
import { CLIENT_FIELD_GROUPS } from '../clientFieldGroups';

const REQUIRED_FIELDS = { id: 'ivy', name: 'Ivy Lawson', address: '1 Mill Lane, Leeds' };

describe('clientDetailsSchema', () => {
  it('defaults the geofence to 150 m', () => {
    expect(clientDetailsSchema.parse(REQUIRED_FIELDS).geofenceMeters).toBe(150);
  });

  it.each([
    ['14 Alder Grove, Leeds ls82pq', '14 Alder Grove, Leeds LS8 2PQ'],
    ['1 Moor Road,sw1a  1aa ', '1 Moor Road,SW1A 1AA'],
    ['Flat n1 2nd floor, Otley', 'Flat n1 2nd floor, Otley'],
  ])('stores the address "%s" as "%s"', (address, expected) => {
    expect(clientDetailsSchema.parse({ ...REQUIRED_FIELDS, address }).address).toBe(expected);
  });

  it('reads a typed geofence', () => {
    const details = clientDetailsSchema.parse({ ...REQUIRED_FIELDS, geofenceMeters: ' 400 ' });

    expect(details.geofenceMeters).toBe(400);
  });

  it.each(['', '49', '1001', '150.5', 'far'])('refuses a geofence of "%s"', (geofenceMeters) => {
    const { error } = clientDetailsSchema.safeParse({ ...REQUIRED_FIELDS, geofenceMeters });

    expect(error?.issues[0]?.message).toBe('Enter a distance from 50 to 1000 metres');
  });

  it.each(['allergy', 'other'])('requires the detail of a warning of kind %s', (kind) => {
    const { error } = clientDetailsSchema.safeParse({
      ...REQUIRED_FIELDS,
      warnings: [{ kind, detail: ' ' }],
    });

    expect(error?.issues[0]?.path).toEqual(['warnings', 0, 'detail']);
  });
});

describe('applyClientDetails', () => {
  const details = {
    ...clientDetailsSchema.parse(REQUIRED_FIELDS),
    lat: 60,
    lng: -1,
    pinPrecision: 'manual' as const,
  };
  const author = { orgId: 'org', managerId: 'priya' };

  it('keeps the fields that the form does not edit', () => {
    const stored = buildClient({
      archived: true,
      pause: { startDate: '2027-01-12', endDate: null },
    });

    const client = applyClientDetails(stored, details, author);

    expect(client).toMatchObject({ archived: true, pause: stored.pause });
  });

  it('recomputes cosLat for a moved pin', () => {
    const client = applyClientDetails(buildClient(), details, author);

    expect(client.cosLat).toBeCloseTo(0.5);
  });
});

it('has a merge group for every editable field', () => {
  const editableKeys = Object.keys({
    ...clientDetailsSchema.omit({ id: true }).shape,
    ...clientPinSchema.shape,
  });

  const groupedKeys = CLIENT_FIELD_GROUPS.flatMap((group) => group.keys);

  expect(new Set(groupedKeys)).toEqual(new Set(editableKeys));
});
