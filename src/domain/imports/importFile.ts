import { formatCount } from '../text/format';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 5000;

export const FILE_LIMITS_TEXT = `${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_FILE_MEGABYTES} MB`;
export const FILE_TOO_LARGE_MESSAGE = `This file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files, or remove its pictures and other sheets.`;

/** Android's document providers report a CSV file under any of the first five types. */
export const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
