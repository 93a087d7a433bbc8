import { describe, expect, it } from 'vitest';

import { optionalPhoneNumberSchema, phoneNumberSchema } from '../phoneNumber';

describe('phoneNumberSchema', () => {
  it.each(['07700900123', ' 07700 900 123 ', '7700900123', '+44 (0)7700 900123', '447700900123'])(
    'reads "%s" as 07700 900123',
    (text) => {
      expect(phoneNumberSchema.parse(text)).toBe('07700 900123');
    },
  );

  it.each([
    ['(0113) 496-0123', '0113 496 0123'],
    ['0044 20 7946 0123', '020 7946 0123'],
    ['01632960123', '01632 960123'],
    ['03069990123', '0306 999 0123'],
    ['+353 20 912 3456', '+353209123456'],
  ])('formats "%s" as %s', (text, expected) => {
    expect(phoneNumberSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['0113 496', 'This number is too short'],
    ['0113 496 0100 222', 'This number is too long'],
    ['ask her son', 'Enter a phone number, such as 0113 496 0123'],
  ])('refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(phoneNumberSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('optionalPhoneNumberSchema', () => {
  it('reads blank text as null', () => {
    expect(optionalPhoneNumberSchema.parse('  ')).toBeNull();
  });
});
