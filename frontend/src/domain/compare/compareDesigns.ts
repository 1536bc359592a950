import type { Catalog, Design, RoomType } from '@/types/entities';

import { sumBy } from '../collections';
import { ROOM_TYPES } from '../design/constants';
import { calculateAreas } from '../estimate/calculateAreas';
import { calculateEstimate, listCategories } from '../estimate/calculateEstimate';
import { calculateMoveInCost } from '../estimate/calculateMoveInCost';
import { QUANTITY_CATEGORIES } from '../estimate/quantityLines';
import { roundHalfUp } from '../rounding';

export type Pair<T> = readonly [T, T];

export interface ComparedValue {
  readonly values: Pair<number>;
  /** The second value less the first. Both are rounded before the subtraction, so the figures shown agree. */
  readonly difference: number;
}

const AREA_NAMES = ['builtAreaM2', 'footprintAreaM2', 'plotAreaM2', 'outdoorAreaM2'] as const;

export function mapPair<T, Result>([first, second]: Pair<T>, getResult: (item: T) => Result): Pair<Result> {
  return [getResult(first), getResult(second)];
}

function compareValues<T>(pair: Pair<T>, decimalCount: number, getValue: (item: T) => number): ComparedValue {
  const values = mapPair(pair, (item) => roundHalfUp(getValue(item), decimalCount));
  return { values, difference: roundHalfUp(values[1] - values[0], decimalCount) };
}

export function compareAreas(designs: Pair<Design>) {
  return AREA_NAMES.map((name) => ({ name, ...compareValues(designs, 2, (design) => calculateAreas(design)[name]) }));
}

/** The total area and the number of rooms of each type that either design has. */
export function compareRooms(designs: Pair<Design>) {
  const listRooms = (design: Design, type: RoomType) => design.rooms.filter((room) => room.type === type);
  return ROOM_TYPES.map((type) => ({
    type,
    roomCounts: mapPair(designs, (design) => listRooms(design, type).length),
    ...compareValues(designs, 2, (design) => sumBy(listRooms(design, type), ({ areaM2 }) => areaM2)),
  })).filter(({ roomCounts }) => roomCounts.some((roomCount) => roomCount > 0));
}

/** In whole currency units. */
export function compareCosts(designs: Pair<Design>, catalog: Catalog) {
  const estimates = mapPair(designs, (design) => calculateEstimate(design, catalog));
  const categoryLists = mapPair(estimates, listCategories);
  const moveInCosts = mapPair(designs, (design) => calculateMoveInCost(design, catalog));
  return {
    categories: QUANTITY_CATEGORIES.map((category, index) => ({
      category,
      ...compareValues(categoryLists, 0, (categories) => categories[index]?.subtotal ?? 0),
    })),
    total: compareValues(estimates, 0, ({ total }) => total),
    moveInCost: compareValues(moveInCosts, 0, ({ amount }) => amount),
    omissions: [...new Set(moveInCosts.flatMap(({ omissions }) => omissions))],
  };
}
