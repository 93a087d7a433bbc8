import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseDocument } from '../documentText';

function getHeadings(body: string): (string | null)[] {
  return parseDocument(body).map(({ heading }) => heading);
}

function getLines(body: string) {
  return parseDocument(body).flatMap(({ lines }) => lines);
}

describe('headings', () => {
  it.each([
    'Mornings\nOffer a wash.',
    'Mornings\r\n\r\nOffer a wash.',
    '  Mornings:  \nOffer a wash',
    'Mornings\n- Wash',
    '## Mornings\nOffer a wash',
    '**Mornings**\nOffer a wash',
  ])('finds the heading of %j', (body) => {
    expect(getHeadings(body)).toEqual(['Mornings']);
  });

  it('finds an upper-case heading above a short phrase', () => {
    expect(getHeadings('MOBILITY\nUses a frame')).toEqual(['MOBILITY']);
  });

  it('finds headings without blank lines between the sections', () => {
    expect(getHeadings('Mornings\nOffer a wash.\nEvenings\nLock up.')).toEqual([
      'Mornings',
      'Evenings',
    ]);
  });

  it.each([
    'Never hurry her.\nShe uses a frame.',
    'Tea\nToast\nJam',
    'Offer a wash.\n\nLock the door',
    'Mobility: frame\nShe walks slowly.',
  ])('finds no heading in %j', (body) => {
    expect(getHeadings(body)).toEqual([null]);
  });
});

describe('lines', () => {
  it.each([
    ['- Tea', '•'],
    ['-Tea', '•'],
    ['•\tTea', '•'],
    ['2) Tea', '2)'],
  ])('reads %j as a list item', (body, marker) => {
    expect(getLines(body)).toMatchObject([{ marker, text: 'Tea' }]);
  });

  it.each(['-5 kg since May', '2.5 mg at night', '# left hip in 2021', '08:00 wash', '<b>Tea</b>'])(
    'keeps %j as typed',
    (text) => {
      expect(getLines(text)).toMatchObject([{ marker: null, label: null, text }]);
    },
  );

  it('separates a label from its text', () => {
    expect(getLines('Stopcock: under the sink.')).toMatchObject([
      { label: 'Stopcock:', text: 'under the sink.' },
    ]);
  });

  it('starts a paragraph after a blank line', () => {
    const lines = getLines('One.\nTwo.\n\nThree.');

    expect(lines.map(({ startsParagraph }) => startsParagraph)).toEqual([false, false, true]);
  });
});

it('keeps every letter and digit in order', async () => {
  const unit = fc.constantFrom(
    'Tea',
    'x',
    'GP',
    '12',
    ' ',
    '\n',
    '\n\n',
    '.',
    ':',
    '-',
    '**',
    '## ',
    ')',
  );
  const getAlphanumerics = (text: string) => text.replace(/\W/g, '');

  await fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (body) => {
      const parts = parseDocument(body).flatMap(({ heading, lines }) => [
        heading,
        ...lines.flatMap(({ marker, label, text }) => [marker, label, text]),
      ]);

      expect(getAlphanumerics(parts.join(''))).toBe(getAlphanumerics(body));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
