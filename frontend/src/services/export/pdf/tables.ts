import { markup, type Markup } from './markup';
import { BODY_HEIGHT, ROW_HEIGHT, TALL_ROW_HEIGHT, TITLE_HEIGHT } from './pageLayout';

export interface TableColumn {
  readonly label: string;
  /** A column with no width takes the remaining width. */
  readonly width?: number;
  readonly isNumeric?: boolean;
}

export interface TableRow {
  readonly cells: readonly string[];
  readonly kind?: 'group' | 'total';
}

export interface Table {
  readonly title: string;
  readonly columns: readonly TableColumn[];
  readonly rows: readonly TableRow[];
  /** For rows of whole sentences. */
  readonly hasTallRows?: boolean;
}

/** The rows of a table that fall on one page. */
export interface TableFragment extends Table {
  readonly isContinued: boolean;
}

const HEADER_HEIGHT = TITLE_HEIGHT + ROW_HEIGHT;
const MIN_FRAGMENT_ROW_COUNT = 5;
const MAX_UNBROKEN_ROW_COUNT = 18;

/** How many of the rows from `startIndex` go on a page that has room for `capacity` rows. */
function countFragmentRows(rows: readonly TableRow[], startIndex: number, capacity: number): number {
  const remainingCount = rows.length - startIndex;
  if (remainingCount <= capacity) return remainingCount;
  if (remainingCount <= MAX_UNBROKEN_ROW_COUNT) return 0;
  let rowCount = Math.min(capacity, remainingCount - MIN_FRAGMENT_ROW_COUNT);
  if (rows[startIndex + rowCount - 1]?.kind === 'group') rowCount -= 1;
  return rowCount < MIN_FRAGMENT_ROW_COUNT ? 0 : rowCount;
}

/** Returns the fragments of each page. No page ends on a group row or starts on a total, and short tables stay whole. */
export function paginateTables(tables: readonly Table[]): TableFragment[][] {
  let page: TableFragment[] = [];
  const pages = [page];
  let freeHeight = BODY_HEIGHT;
  for (const table of tables) {
    const rowHeight = table.hasTallRows ? TALL_ROW_HEIGHT : ROW_HEIGHT;
    let startIndex = 0;
    while (startIndex < table.rows.length) {
      const rowCount = countFragmentRows(table.rows, startIndex, Math.floor((freeHeight - HEADER_HEIGHT) / rowHeight));
      if (rowCount > 0) {
        page.push({ ...table, rows: table.rows.slice(startIndex, startIndex + rowCount), isContinued: startIndex > 0 });
        freeHeight -= HEADER_HEIGHT + rowCount * rowHeight;
        startIndex += rowCount;
      }
      if (startIndex < table.rows.length) {
        page = [];
        pages.push(page);
        freeHeight = BODY_HEIGHT;
      }
    }
  }
  return pages;
}

export function renderTable({ columns, rows, hasTallRows }: Omit<Table, 'title'>): Markup {
  const getClassName = (column: TableColumn) => (column.isNumeric ? 'number' : 'text');
  const headerCells = columns.map(
    (column) =>
      markup`<th class="${getClassName(column)}" style="width:${column.width ? `${column.width}px` : 'auto'}">${column.label}</th>`,
  );
  const renderRow = ({ cells, kind }: TableRow) =>
    markup`<tr class="${kind ?? 'line'}">${columns.map(
      (column, index) => markup`<td class="${getClassName(column)}"><p><bdi>${cells[index] ?? ''}</bdi></p></td>`,
    )}</tr>`;
  return markup`<table class="${hasTallRows ? 'tall' : 'compact'}">
    <thead><tr>${headerCells}</tr></thead><tbody>${rows.map(renderRow)}</tbody>
  </table>`;
}
