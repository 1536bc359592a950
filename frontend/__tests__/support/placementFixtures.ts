import { unwrapDesign } from '@/domain/design/commandResult';
import { addOpening } from '@/domain/design/openings/addOpening';
import { addPlacementAt } from '@/domain/design/placements/addPlacement';

import { createPolygon, getWallAt } from './houseFixtures';
import { getSampleItem, sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

/** A 10 × 12 m footprint whose top right corner is cut at 45°. The inner face of the cut is x - y = 5.717. */
export const CHAMFERED_RECTANGLE = createPolygon([0, 0], [6, 0], [10, 4], [10, 12], [0, 12]);
/** Splits the 10 × 12 m house. Its faces are at x = 5.0 and x = 5.1. */
export const MIDDLE_PARTITION = [5.05, 0.2, 5.05, 11.8];

/** Each row is [slug, x, y, rotation, floor]. */
export function placeItems(design, ...rows) {
  return rows.reduce(
    (current, [slug, x, y, rotation = 0, floor = 1]) =>
      unwrapDesign(addPlacementAt(current, sampleCatalog, getSampleItem(slug), floor, { x, y, rotation })),
    design,
  );
}

/** Adds openings to the top wall, which starts at the origin. Each row is [slug, offsetM]. */
export function placeOnTopWall(design, ...rows) {
  const { id: wallId } = getWallAt(design, 1, 0.1);
  return rows.reduce(
    (current, [slug, offsetM]) => unwrapDesign(addOpening(current, getSampleItem(slug), wallId, offsetM)),
    design,
  );
}

export const getPoses = (placements) => placements.map(({ x, y, rotation }) => [x, y, rotation]);

export function createToolContext(design, overrides = {}) {
  return { design, catalog: sampleCatalog, floor: 1, selection: null, hitRadiusM: 0.7, ...overrides };
}

/** Drags with `tool` through `positions`, each [x, y], and returns the last preview and the outcome. */
export function runDrag(tool, context, ...positions) {
  const [startPoint, ...points] = createPolygon(...positions);
  const drag = tool.startDrag(context, startPoint);
  const preview = points.map((point) => drag.move(point)).at(-1);
  return { preview, outcome: drag.end() };
}
