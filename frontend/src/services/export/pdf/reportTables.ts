import { getRoundingDifference } from '@/domain/estimate/calculateEstimate';
import { BLOCK_FACTOR, COAT_FACTOR, FOUNDATION_FACTOR, SLAB_FACTOR, WASTE_FACTOR } from '@/domain/estimate/factors';
import { listEstimateProblems } from '@/domain/estimate/listEstimateProblems';
import { getOrderQuantity, type QuantityLine } from '@/domain/estimate/quantityLines';
import { formatFixed, formatNumber, formatRate, formatSigned } from '@/i18n/numberFormat';
import { PRICED_DECIMAL_COUNT } from '@/i18n/quantityFormat';

import type { Table, TableColumn, TableRow } from './tables';
import type { Report } from '../report';

const RULE_KEYS = ['areas', 'concrete', 'blocks', 'floors', 'walls', 'paint', 'pieces', 'rounding', 'moveIn'] as const;

function createAreaTable({ areas, labels, formatters: { t, formatFixedArea, getFloorName } }: Report): Table {
  const createRow = (name: string, areaM2: number, kind?: TableRow['kind']) => ({
    cells: [name, formatFixedArea(areaM2)],
    kind,
  });
  const outdoorRows = areas.outdoors.map(({ outdoor, areaM2 }) =>
    createRow(labels.appendFloor(labels.getPartName(outdoor.id), outdoor.floor), areaM2),
  );
  return {
    title: t('estimate.tabs.areas'),
    columns: [
      { label: t('exporting.columns.item') },
      { label: t('exporting.columns.area'), width: 140, isNumeric: true },
    ],
    rows: [
      ...areas.floors.flatMap((floor) => [
        createRow(getFloorName(floor.floor), floor.builtAreaM2, 'group'),
        ...floor.roomRegions.map(({ room, areaM2 }) => createRow(labels.getPartName(room.id), areaM2)),
        createRow(t('common.circulation'), floor.circulationAreaM2),
        createRow(t('estimate.areas.walls'), floor.wallAreaM2),
      ]),
      createRow(t('estimate.areas.builtArea'), areas.builtAreaM2, 'total'),
      ...(outdoorRows.length > 0 ? [createRow(t('estimate.areas.outdoors'), areas.outdoorAreaM2, 'group')] : []),
      ...outdoorRows,
    ],
  };
}

function createCostColumn({ currency, formatters: { t, getCurrencyName } }: Report): TableColumn {
  return { label: `${t('estimate.working.cost')} (${getCurrencyName(currency)})`, width: 110, isNumeric: true };
}

function listPricedColumns(report: Report): TableColumn[] {
  const { t } = report.formatters;
  return [
    { label: t('exporting.columns.item') },
    { label: t('estimate.working.quantity'), width: 84, isNumeric: true },
    { label: t('exporting.columns.unit'), width: 52 },
    { label: t('estimate.working.toOrder'), width: 76, isNumeric: true },
    { label: t('estimate.working.unitPrice'), width: 90, isNumeric: true },
    createCostColumn(report),
  ];
}

function createLineRow({ labels, formatters: { t } }: Report, line: QuantityLine): TableRow {
  const orderQuantity = getOrderQuantity(line);
  return {
    cells: [
      labels.getLineName(line) + (line.item?.active === false ? ` (${t('exporting.discontinued')})` : ''),
      formatNumber(line.quantity, PRICED_DECIMAL_COUNT),
      t(`common.units.${line.unit}`),
      orderQuantity === null ? '' : formatNumber(orderQuantity),
      line.unitPrice === null ? '' : formatRate(line.unitPrice),
      line.lineCost === null ? t('estimate.noPrice') : formatFixed(line.lineCost),
    ],
  };
}

function createAmountRow(label: string, amountText: string, kind?: TableRow['kind']): TableRow {
  return { cells: [label, '', '', '', '', amountText], kind };
}

/** The total, after a row for any difference between it and its printed `parts`. */
function createTotalRows({ formatters: { t } }: Report, label: string, total: number, parts: number[]): TableRow[] {
  const difference = getRoundingDifference(total, parts);
  return [
    ...(difference === 0 ? [] : [createAmountRow(t('estimate.cost.rounding'), formatSigned(difference, 2))]),
    createAmountRow(label, formatFixed(total), 'total'),
  ];
}

function createQuantityTable(report: Report): Table {
  const { categories, estimate, totalLabel, labels } = report;
  const { t } = report.formatters;
  const subtotals = categories.map(({ subtotal }) => subtotal);
  return {
    title: t('exporting.pdf.pricedQuantities'),
    columns: listPricedColumns(report),
    rows: [
      ...categories.flatMap((category) => [
        createAmountRow(labels.getCategoryTitle(category), formatFixed(category.subtotal), 'group'),
        ...category.lines.map((line) => createLineRow(report, line)),
      ]),
      ...createTotalRows(report, totalLabel, estimate.total, subtotals),
    ],
  };
}

function createMoveInTable(report: Report): Table {
  const { t, getName } = report.formatters;
  const { amount, allowances, allowanceCost, standardFinishLines, standardFinishCost } = report.moveInCost;
  const createGroup = (label: string, subtotal: number, rows: TableRow[]) =>
    rows.length > 0 ? [createAmountRow(label, formatFixed(subtotal), 'group'), ...rows] : [];
  const builtArea = formatNumber(report.areas.builtAreaM2, PRICED_DECIMAL_COUNT);
  const allowanceRows = allowances.map(({ allowance, cost }) => ({
    cells: [
      getName(allowance),
      builtArea,
      t('common.units.m2'),
      '',
      formatRate(allowance.ratePerM2),
      formatFixed(cost),
    ],
  }));
  const finishRows = standardFinishLines.map((line) => createLineRow(report, line));
  return {
    title: t('exporting.pdf.moveInCost'),
    columns: listPricedColumns(report),
    rows: [
      createAmountRow(report.totalLabel, formatFixed(report.estimate.total), 'group'),
      ...createGroup(t('exporting.allowances'), allowanceCost, allowanceRows),
      ...createGroup(t('estimate.moveIn.standardFinishes'), standardFinishCost, finishRows),
      ...createTotalRows(report, report.moveInLabel, amount, [
        report.estimate.total,
        allowanceCost,
        standardFinishCost,
      ]),
    ],
  };
}

function createNoteTable({ formatters: { t } }: Report, title: string, nameWidth: number, notes: string[][]): Table {
  return {
    title,
    columns: [{ label: t('exporting.columns.item'), width: nameWidth }, { label: t('exporting.columns.note') }],
    rows: notes.map((cells) => ({ cells })),
    hasTallRows: true,
  };
}

export function listReportTables(report: Report): Table[] {
  const { design, catalog, labels } = report;
  const { t } = report.formatters;
  const ruleValues = {
    slab: SLAB_FACTOR.value,
    foundation: FOUNDATION_FACTOR.value,
    blocks: BLOCK_FACTOR.value,
    waste: WASTE_FACTOR.value,
    coats: COAT_FACTOR.value,
    wallHeight: formatFixed(design.wallHeightM),
  };
  const problems = listEstimateProblems(design, catalog).map((problem) => [
    labels.getProblemTitle(problem),
    labels.getProblemMessage(problem),
  ]);
  const rules = RULE_KEYS.map((key) => [
    t(`exporting.pdf.rules.${key}.name`),
    t(`exporting.pdf.rules.${key}.text`, ruleValues),
  ]);
  return [
    createAreaTable(report),
    createQuantityTable(report),
    createMoveInTable(report),
    createNoteTable(report, t('exporting.pdf.openItems'), 260, problems),
    createNoteTable(report, t('exporting.pdf.rulesTitle'), 130, rules),
  ];
}
