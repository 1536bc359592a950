import { createBox, type ItemPart, type PartOptions } from './parts';
import { splitInterval, type Interval } from '../../geometry/interval';

type Tread = readonly [xRange: Interval, yRange: Interval];

const TREAD_DEPTH_M = 0.265;
const MAX_FLIGHT_WIDTH_M = 1.1;

/** One part for each tread or landing, from the lowest to the highest. The floor above is the last step. */
function createSteps(treads: readonly Tread[], { heightM, color }: PartOptions): ItemPart[] {
  const riseM = heightM / (treads.length + 1);
  return treads.map(([xRange, yRange], index) =>
    createBox(color, xRange, yRange, [Math.max(0, index - 1) * riseM, (index + 1) * riseM], 0),
  );
}

/** Treads from the back towards the front. */
function createFlight(xRange: Interval, yRange: Interval): Tread[] {
  return splitInterval(yRange, TREAD_DEPTH_M).map((treadRange) => [xRange, treadRange]);
}

/** Rises from the front to the back. */
export function createStraightStair(options: PartOptions): ItemPart[] {
  return createSteps(createFlight([0, options.widthM], [0, options.depthM]).reverse(), options);
}

/** Rises along the left side to a landing at the back, then turns right. */
export function createLStair(options: PartOptions): ItemPart[] {
  const { widthM, depthM } = options;
  const flightWidthM = Math.min(MAX_FLIGHT_WIDTH_M, widthM / 2, depthM / 2);
  const landing: Interval = [0, flightWidthM];
  const upperFlight = splitInterval([flightWidthM, widthM], TREAD_DEPTH_M).map((xRange): Tread => [xRange, landing]);
  return createSteps(
    [...createFlight(landing, [flightWidthM, depthM]).reverse(), [landing, landing], ...upperFlight],
    options,
  );
}

/** Rises along the left side to a split landing at the back, and returns along the right side. */
export function createUStair(options: PartOptions): ItemPart[] {
  const { widthM, depthM } = options;
  const landing: Interval = [0, Math.min(MAX_FLIGHT_WIDTH_M, depthM / 2)];
  const run: Interval = [landing[1], depthM];
  const left: Interval = [0, widthM / 2];
  const right: Interval = [widthM / 2, widthM];
  return createSteps(
    [...createFlight(left, run).reverse(), [left, landing], [right, landing], ...createFlight(right, run)],
    options,
  );
}
