import { getCyclicItem } from '@/domain/collections';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getOpeningRegions } from '@/domain/design/layoutQueries';
import { countBedrooms, getFloorNumbers } from '@/domain/design/selectors';
import type { CategoryCost } from '@/domain/estimate/calculateEstimate';
import { type EstimateProblem, findLineProblem } from '@/domain/estimate/listEstimateProblems';
import { getMeasurementFloor } from '@/domain/estimate/measurementFocus';
import type { Measurement } from '@/domain/estimate/measurements';
import type { QuantityLine } from '@/domain/estimate/quantityLines';
import { convertToDegrees } from '@/domain/geometry/angle';
import { getInwardNormal } from '@/domain/geometry/polygon';
import { memoizeRecent } from '@/domain/memoize';
import type { Design, Opening, Polygon } from '@/types/entities';

import type { Formatters } from './formatters';
import { type NamedId, numberRepeatedNames } from './numberRepeatedNames';

const COMPASS_POINTS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;

function getCompassPoint(footprint: Polygon, edgeIndex: number, northAngleDeg = 0) {
  const inward = getInwardNormal(footprint, edgeIndex);
  const bearingDeg = convertToDegrees(Math.atan2(-inward.x, inward.y)) - northAngleDeg;
  return getCyclicItem(COMPASS_POINTS, Math.round(bearingDeg / 45));
}

function listWallNames(design: Design, floor: number, { t }: Formatters): NamedId[] {
  const { footprint, exteriorWalls, interiorWalls } = getFloorLayout(design, floor);
  return numberRepeatedNames([
    ...exteriorWalls.map(({ id }, index): NamedId => {
      return [id, t(`estimate.working.exteriorWalls.${getCompassPoint(footprint, index, design.plot.northAngleDeg)}`)];
    }),
    ...interiorWalls.map(({ id }): NamedId => [id, t('estimate.working.interiorWall')]),
  ]);
}

/** Names the parts of `design`, so that screens and exports call each room, wall and line the same. */
export const getEstimateLabels = memoizeRecent((design: Design, formatters: Formatters) => {
  const { t, getName, getRoomName, getFloorName } = formatters;
  const namesById = new Map<string | null | undefined, string>([
    ...getFloorNumbers(design).flatMap((floor) => listWallNames(design, floor, formatters)),
    ...numberRepeatedNames(design.outdoors.map(({ id, kind }) => [id, t(`common.outdoorKinds.${kind}`)])),
  ]);

  /** `id` belongs to a room, wall or outdoor area. Circulation has none. */
  const getPartName = (id: string | null | undefined) => namesById.get(id) ?? getRoomName(design, id);

  const appendFloor = (name: string, floor: number) => (design.floors > 1 ? `${name} · ${getFloorName(floor)}` : name);

  function getOpeningName(opening: Opening, floor: number): string {
    const { left, right } = getOpeningRegions(getFloorLayout(design, floor), opening);
    return [...new Set([left, right])].flatMap((region) => (region ? getPartName(region.room?.id) : [])).join(' / ');
  }

  function getMeasurementName(measurement: Measurement): string {
    if ('ownerId' in measurement) return getPartName(measurement.ownerId);
    if (measurement.kind === 'masonry') return getPartName(measurement.wall.id);
    if (measurement.kind === 'furniture') return getPartName(measurement.piece.roomId);
    if (measurement.kind === 'opening') return getOpeningName(measurement.piece, measurement.floor);
    return t(`estimate.working.${measurement.kind}`);
  }

  const getMeasurementTitle = (measurement: Measurement) =>
    appendFloor(getMeasurementName(measurement), getMeasurementFloor(design, measurement));

  /** An item that is not in the catalogue is named by what it is used for. */
  function getLineName({ item, workingRows }: QuantityLine): string {
    if (item) return getName(item);
    const { measurement } = getCyclicItem(workingRows, 0);
    if (measurement.kind === 'foundation') return t('estimate.baseMaterials.concrete');
    if (measurement.kind === 'masonry') return t(`estimate.baseMaterials.${measurement.wall.kind}Block`);
    return t('estimate.unknownItem', { location: getMeasurementTitle(measurement) });
  }

  function getProblemTitle(problem: EstimateProblem): string {
    if ('line' in problem) return getLineName(problem.line);
    const { kind, ownerId, floor } = getCyclicItem(problem.surfaces, 0);
    return appendFloor(kind === 'facade' ? t('common.surfaces.facade') : getPartName(ownerId), floor);
  }

  function getProblemMessage(problem: EstimateProblem): string {
    if ('line' in problem) {
      if (!problem.focus) return t(`estimate.problems.${problem.kind}ByProvider`);
      return problem.kind === 'unpriced' ? t('estimate.problems.unpriced') : t('common.discontinued');
    }
    const surfaceNames = problem.surfaces.map(({ kind, ownerId }) =>
      kind === 'facade' ? getPartName(ownerId) : t(`common.surfaces.${kind === 'outdoor' ? 'floor' : kind}`),
    );
    return t(`estimate.problems.${problem.kind}`, { surfaces: surfaceNames.join(t('estimate.listSeparator')) });
  }

  function getLineWarning(line: QuantityLine): string | undefined {
    const problem = findLineProblem(design, line);
    return problem ? getProblemMessage(problem) : undefined;
  }

  function getCategoryTitle({ category, isComplete }: CategoryCost): string {
    return t(`estimate.categories.${category}`) + (isComplete ? '' : ` (${t('estimate.cost.incomplete')})`);
  }

  /** "2 floors · 5 bedrooms" */
  function describeHouse(): string {
    return `${t('common.floorCount', { count: design.floors })} · ${t('common.bedroomCount', { count: countBedrooms(design) })}`;
  }

  return {
    describeHouse,
    getCategoryTitle,
    getPartName,
    appendFloor,
    getMeasurementTitle,
    getLineWarning,
    getLineName,
    getProblemTitle,
    getProblemMessage,
  };
});
