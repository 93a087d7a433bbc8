import { toNormalised } from 'postcode';

import type { Coordinates } from '@/src/domain/geo/coordinates';

/** The ONS Postcode Directory names its columns `pcds`, `lat`, `long` and `doterm`. */
const COLUMN_NAMES = {
  postcode: ['postcode', 'pcds'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'long', 'lon', 'longitude'],
  terminationDate: ['doterm'],
};

/** The ONS Postcode Directory's latitude for a postcode that has no position. */
const NO_POSITION_LATITUDE = 99.999999;

/** The British Isles. A value outside them indicates swapped or misread columns. */
const COORDINATE_RANGES = { lat: { min: 49, max: 61 }, lng: { min: -9, max: 2 } };

/** `terminationDate` is -1 if the file has no such column. */
export type ColumnIndexes = Record<keyof typeof COLUMN_NAMES, number>;

export type PostcodeRow =
  | { kind: 'located'; postcode: string; position: Coordinates }
  | { kind: 'terminated' }
  | { kind: 'unlocated' };

/** Returns null if `cells` is not a header row with the required columns. */
export function parseHeaderRow(cells: string[]): ColumnIndexes | null {
  const headers = cells.map((cell) => cell.toLowerCase().replace(/[^a-z\d]/g, ''));
  const findColumn = (names: string[]) => headers.findIndex((header) => names.includes(header));
  const requiredColumns = {
    postcode: findColumn(COLUMN_NAMES.postcode),
    lat: findColumn(COLUMN_NAMES.lat),
    lng: findColumn(COLUMN_NAMES.lng),
  };
  if (Object.values(requiredColumns).includes(-1)) return null;
  return { ...requiredColumns, terminationDate: findColumn(COLUMN_NAMES.terminationDate) };
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseCoordinate(text: string, axis: keyof Coordinates): number {
  const { min, max } = COORDINATE_RANGES[axis];
  const degrees = parseDecimal(text);
  if (degrees >= min && degrees <= max) return degrees;
  throw new Error(`${axis} must be a number from ${min} to ${max}, received "${text}"`);
}

/** Throws if a current, located postcode has an invalid value. */
export function parsePostcodeRow(cells: string[], columns: ColumnIndexes): PostcodeRow {
  const getCell = (column: keyof ColumnIndexes) => cells[columns[column]]?.trim() ?? '';
  if (getCell('terminationDate') !== '') return { kind: 'terminated' };

  const lat = getCell('lat');
  const lng = getCell('lng');
  if (lat === '' || lng === '' || parseDecimal(lat) === NO_POSITION_LATITUDE) {
    return { kind: 'unlocated' };
  }

  const postcode = toNormalised(getCell('postcode'));
  if (postcode === null) throw new Error(`"${getCell('postcode')}" is not a valid postcode`);
  return {
    kind: 'located',
    postcode,
    position: { lat: parseCoordinate(lat, 'lat'), lng: parseCoordinate(lng, 'lng') },
  };
}
