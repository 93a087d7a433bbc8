import { uniqBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type * as z from 'zod';

import type {
  CellError,
  ImportPreview,
  NewRow,
  PreviewRow,
} from '@/src/domain/imports/importPreview';

import type { Table, TableRow } from '../spreadsheet/readTable';

const MAX_DISPLAY_LENGTH = 80;
const SURPLUS_CELL_MESSAGE =
  'This row has more cells than there are headings. Put quotation marks around any text that contains a comma or semicolon';

/** The decision on a row whose cells are each valid. */
export type RowOutcome<Key extends string> =
  | Omit<NewRow, 'rowNumber' | 'title'>
  | { status: 'skipped'; reason: string }
  | { status: 'invalid'; key: Key; message: string };

interface RowRules<Key extends string, Values> {
  /** Parses the cells of a row. The path of each issue starts with a column key. */
  schema: z.ZodType<Values>;
  getTitle: (cells: Record<Key, string>) => string;
  /** Called in row order, so it can compare a row with the earlier ones. */
  evaluateRow: (values: Values, rowNumber: number) => RowOutcome<NoInfer<Key>>;
}

export function buildPreview<Key extends string, Values>(
  table: Table<Key>,
  { schema, getTitle, evaluateRow }: RowRules<Key, Values>,
): ImportPreview {
  const columnLabels: Record<string, string> = table.columnLabels;

  function createError(cells: Record<string, string>, key: string, message: string): CellError {
    return { column: columnLabels[key] ?? '', text: shortenText(cells[key]), message };
  }

  function previewRow({ rowNumber, cells, surplusCell }: TableRow<Key>): PreviewRow {
    const identity = { rowNumber, title: shortenText(getTitle(cells)) || 'No name' };
    if (surplusCell) {
      const { column, text } = surplusCell;
      const error = { column, text: shortenText(text), message: SURPLUS_CELL_MESSAGE };
      return { ...identity, status: 'invalid', errors: [error] };
    }

    const result = schema.safeParse(cells);
    if (!result.success) {
      const errors = result.error.issues.map(({ path, message }) =>
        createError(cells, String(path[0]), message),
      );
      return { ...identity, status: 'invalid', errors: uniqBy(errors, (error) => error.column) };
    }

    const outcome = evaluateRow(result.data, rowNumber);
    if (outcome.status !== 'invalid') return { ...identity, ...outcome };
    const error = createError(cells, outcome.key, outcome.message);
    return { ...identity, status: 'invalid', errors: [error] };
  }

  return { notices: table.notices, rows: table.rows.map(previewRow) };
}

function shortenText(text = ''): string {
  return truncate(text, { length: MAX_DISPLAY_LENGTH, omission: '…' });
}
