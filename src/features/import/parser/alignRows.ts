import { getColumnKey } from './columnKey';
import type { Header } from './findHeader';
import { isBlank } from './readCsvRows';
import type { CsvRow } from './types';

/**
 * Drops the blank cells that end every row, and rejoins unquoted text that commas split. Any other
 * row with extra cells stays as it is, since its values may have moved to the wrong columns.
 */
export function alignRows(rows: CsvRow[], header: Header): CsvRow[] {
  const { columnKeys, format } = header;
  const textIndex = format.unquotedColumn
    ? columnKeys.indexOf(getColumnKey(format.unquotedColumn))
    : -1;
  const minCellCount = rows.reduce((min, row) => Math.min(min, row.cells.length), Infinity);
  const usualCellCount = Math.max(header.cellCount, minCellCount);

  return rows.map((row) => {
    if (row.cells.length <= columnKeys.length) return row;
    if (row.cells.length > usualCellCount && textIndex === -1) return row;
    const valueCount = row.cells.findLastIndex((cell) => !isBlank(cell)) + 1;
    const cells = row.cells.slice(0, Math.max(columnKeys.length, valueCount));
    if (textIndex !== -1) {
      const parts = cells.splice(textIndex, cells.length - columnKeys.length + 1);
      cells.splice(textIndex, 0, parts.join(','));
    }
    return { rowNumber: row.rowNumber, cells };
  });
}
