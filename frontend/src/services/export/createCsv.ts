import { unparse } from 'papaparse';

import { getOrderQuantity, type QuantityLine } from '@/domain/estimate/quantityLines';

import type { Report } from './report';

const COLUMNS = ['category', 'item', 'quantity', 'unit', 'orderQuantity', 'unitPrice', 'cost', 'note'] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^\s*[=+\-@]/;

/** Keeps the digits that reproduce the total, and drops floating-point error such as 37.199999999999996. */
function trimDigits(value: number | null): number | null {
  return value === null ? null : Number(value.toPrecision(13));
}

function createLineRow({ formatters: { t }, labels }: Report, line: QuantityLine, category: string): CsvRow {
  const priceNote = line.item?.active ? null : t('exporting.discontinued');
  return {
    category,
    item: labels.getLineName(line),
    quantity: trimDigits(line.quantity),
    unit: t(`common.units.${line.unit}`),
    orderQuantity: getOrderQuantity(line),
    unitPrice: line.unitPrice,
    cost: trimDigits(line.lineCost),
    note: line.lineCost === null ? t('estimate.noPrice') : priceNote,
  };
}

function listMoveInRows(report: Report): CsvRow[] {
  const { areas, moveInCost } = report;
  const { t, getName } = report.formatters;
  return [
    ...moveInCost.allowances.map(({ allowance, cost }) => ({
      category: t('exporting.allowances'),
      item: getName(allowance),
      quantity: trimDigits(areas.builtAreaM2),
      unit: t('common.units.m2'),
      unitPrice: allowance.ratePerM2,
      cost: trimDigits(cost),
    })),
    ...moveInCost.standardFinishLines.map((line) => createLineRow(report, line, t('estimate.moveIn.standardFinishes'))),
    { category: report.moveInLabel, cost: moveInCost.amount, note: report.omissionNotes.join(' ') },
  ];
}

function listAreaRows({ areas, labels, formatters: { t, getFloorName } }: Report): CsvRow[] {
  const unit = t('common.units.m2');
  const createRow = (category: string, item: string, areaM2: number) => ({
    category,
    item,
    quantity: trimDigits(areaM2),
    unit,
  });
  return [
    createRow(t('estimate.tabs.areas'), t('estimate.areas.plot'), areas.plotAreaM2),
    createRow(t('estimate.tabs.areas'), t('estimate.areas.footprint'), areas.footprintAreaM2),
    createRow(t('estimate.tabs.areas'), t('estimate.areas.builtArea'), areas.builtAreaM2),
    ...areas.floors.flatMap(({ floor, roomRegions, circulationAreaM2, wallAreaM2 }) => {
      const floorName = getFloorName(floor);
      return [
        ...roomRegions.map(({ room, areaM2 }) => createRow(floorName, labels.getPartName(room.id), areaM2)),
        createRow(floorName, t('common.circulation'), circulationAreaM2),
        createRow(floorName, t('estimate.areas.walls'), wallAreaM2),
      ];
    }),
    ...areas.outdoors.map(({ outdoor, areaM2 }) =>
      createRow(t('estimate.areas.outdoors'), labels.getPartName(outdoor.id), areaM2),
    ),
  ];
}

/** RFC 4180 with CRLF. Every record has the same fields, and text that would start a formula gets an apostrophe. */
export function createCsv(report: Report): string {
  const { t } = report.formatters;
  const rows: CsvRow[] = [
    { category: t('exporting.design'), item: report.design.name },
    { category: t('exporting.priceListDate'), item: report.catalog.priceList.effectiveDate },
    { category: t('exporting.currency'), item: report.currency },
    {},
    {
      category: t('exporting.columns.category'),
      item: t('exporting.columns.item'),
      quantity: t('estimate.working.quantity'),
      unit: t('exporting.columns.unit'),
      orderQuantity: t('estimate.working.toOrder'),
      unitPrice: t('estimate.working.unitPrice'),
      cost: t('estimate.working.cost'),
      note: t('exporting.columns.note'),
    },
    ...report.categories.flatMap(({ category, lines }) =>
      lines.map((line) => createLineRow(report, line, t(`estimate.categories.${category}`))),
    ),
    { category: report.totalLabel, cost: report.estimate.total },
    {},
    ...listMoveInRows(report),
    {},
    ...listAreaRows(report),
  ];
  const records = rows.map((row) => COLUMNS.map((column) => row[column]));
  return `${BYTE_ORDER_MARK}${unparse(records, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
