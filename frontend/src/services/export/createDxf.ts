import { DxfWriter, Units } from '@tarikjabiri/dxf';

import { findCatalogItem } from '@/domain/catalog/lookup';
import { type FloorLayout, getFloorLayout } from '@/domain/design/floorLayout';
import { getRegionLabel } from '@/domain/design/layoutQueries';
import { getDoorLeaves, getOpeningSegment } from '@/domain/design/openings/openingGeometry';
import { getConnectedStairs, getFloorFurniture, getPlacementBounds } from '@/domain/design/placements/placementQueries';
import { getRegionRings } from '@/domain/design/regions/region';
import { getFloorNumbers } from '@/domain/design/selectors';
import { getLayoutWall } from '@/domain/design/walls/floorWalls';
import { getWallPolygon } from '@/domain/design/walls/wallSolid';
import { createItemParts } from '@/domain/drawing/items/createItemParts';
import { getPartCorners } from '@/domain/drawing/items/partOutline';
import { getBounds, getBoundsCenter, getBoundsPolygon } from '@/domain/geometry/bounds';
import { subtractPolygons } from '@/domain/geometry/clipping';
import { transformPolygon } from '@/domain/geometry/pose';
import { getSegmentOutline } from '@/domain/geometry/segment';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import type { Catalog, Design, Opening } from '@/types/entities';

import { createFloorWriter, type FloorWriter } from './dxfFloorWriter';

const FLOOR_SPACING_STEP_M = 10;
/** Lets an opening cut through both faces of an oblique wall, whose corners are rounded to millimetres. */
const CUT_CLEARANCE_M = 0.01;

function drawWallsAndOpenings(writer: FloorWriter, layout: FloorLayout, catalog: Catalog | null) {
  const getOutline = (opening: Opening, clearanceM = 0) =>
    getSegmentOutline(
      getOpeningSegment(layout, opening),
      getLayoutWall(layout, opening.wallId).thicknessM + clearanceM,
    );
  const solids = [...layout.exteriorWalls, ...layout.interiorWalls].map((wall) => getWallPolygon(layout, wall));
  const cuts = layout.openings.map((opening) => getOutline(opening, CUT_CLEARANCE_M));
  for (const ring of subtractPolygons(solids, cuts)) writer.addPolygon('WALLS', ring);

  for (const opening of layout.openings) {
    const kind = opening.kind === 'window' ? 'WINDOWS' : 'DOORS';
    const { start, end } = getOpeningSegment(layout, opening);
    writer.addPolygon(kind, getOutline(opening));
    if (opening.kind === 'window') writer.addLine(kind, start, end);
    for (const leaf of getDoorLeaves(layout, opening, findCatalogItem(catalog, opening.catalogItemId))) {
      writer.addLine(kind, leaf.hinge, leaf.openTip);
      writer.addQuarterArc(kind, leaf.hinge, leaf.closedTip, leaf.openTip);
    }
  }
}

/** The floors side by side in metres, each with its own copy of the plot and its own layers. */
export function createDxf(design: Design, catalog: Catalog | null, formatters: Formatters): string {
  const { formatFixedArea, getFloorName, getName } = formatters;
  const { getPartName } = getEstimateLabels(design, formatters);
  const plotBounds = getBounds(design.plot.vertices);
  const floorSpacingM =
    (Math.ceil((plotBounds.maxX - plotBounds.minX) / FLOOR_SPACING_STEP_M) + 1) * FLOOR_SPACING_STEP_M;
  const titleX = getBoundsCenter(plotBounds).x;

  const dxf = new DxfWriter();
  dxf.setUnits(Units.Meters);
  // The text is UTF-8 whatever this says, as in AutoCAD's own files, but some readers misread it when this is absent.
  dxf.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  // The default stroke font has no Arabic letters.
  dxf.document.styleStandard.fontFileName = 'arial.ttf';

  for (const floor of getFloorNumbers(design)) {
    const layout = getFloorLayout(design, floor);
    const writer = createFloorWriter(dxf, floor, (floor - 1) * floorSpacingM);
    writer.addPolygon('PLOT', design.plot.vertices);
    writer.addText('TEXT', { x: titleX, y: plotBounds.maxY + 1.5 }, 0.6, getFloorName(floor));
    writer.addText('TEXT', { x: titleX, y: plotBounds.maxY + 2.5 }, 0.4, design.name);

    for (const region of layout.regions) {
      const { x, y } = getRegionLabel(region).point;
      for (const ring of getRegionRings(region)) writer.addPolygon('ROOMS', ring);
      writer.addText('TEXT', { x, y: y - 0.2 }, 0.22, getPartName(region.room?.id));
      writer.addText('TEXT', { x, y: y + 0.2 }, 0.16, formatFixedArea(region.areaM2));
    }
    for (const outdoor of design.outdoors) if (outdoor.floor === floor) writer.addPolygon('OUTDOOR', outdoor.polygon);
    drawWallsAndOpenings(writer, layout, catalog);

    for (const stair of getConnectedStairs(design, floor)) {
      for (const tread of createItemParts(findCatalogItem(catalog, stair.catalogItemId))) {
        writer.addPolygon('STAIRS', transformPolygon(getPartCorners(tread), stair));
      }
    }
    for (const placement of getFloorFurniture(design, floor)) {
      const item = findCatalogItem(catalog, placement.catalogItemId);
      writer.addPolygon('FURNITURE', getBoundsPolygon(getPlacementBounds(placement, item)));
      if (item) writer.addText('FURNITURE', placement, 0.06, getName(item));
    }
  }
  return dxf.stringify();
}
