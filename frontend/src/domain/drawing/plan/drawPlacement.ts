import type { CatalogItem } from '@/types/entities';

import type { PlanStyle } from './planStyle';
import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { isFurniture, type Placement } from '../../design/placements/placementQueries';
import { drawFurnitureOutline, drawFurnitureSymbol, drawStairSymbol } from '../items/drawTopView';
import { createTransform, traceRectangle } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

function drawSymbol(placement: Placement, item: CatalogItem | undefined, floor: number, style: PlanStyle): Shape {
  const isInTrueColor = style.floorStyle === 'finish';
  if (isFurniture(placement)) {
    return isInTrueColor ? drawFurnitureSymbol(item, placement.colorCode) : drawFurnitureOutline(item, style.palette);
  }
  const direction = placement.floor === floor ? 'up' : 'down';
  return drawStairSymbol(item, direction, isInTrueColor ? undefined : style.palette.threshold);
}

/** A furniture item or stair as seen on `floor`. Moving furniture changes only the group's transform. */
export function drawPlacement(placement: Placement, floor: number, isInvalid: boolean, style: PlanStyle): Shape {
  const { catalog, palette } = style;
  const item = findCatalogItem(catalog, placement.catalogItemId);
  const shapes = [drawSymbol(placement, item, floor, style)];
  if (isInvalid) {
    const { widthM, depthM } = getItemSize(item);
    const outline = traceRectangle(-widthM / 2, -depthM / 2, widthM, depthM, 0.05);
    shapes.push(
      createPath(outline, { fill: palette.invalid, fillOpacity: 0.55, stroke: palette.invalid, strokeWidthPt: 2 }),
    );
  }
  return createGroup(shapes, {
    key: placement.id,
    transform: createTransform(placement, placement.rotation, placement.isMirrored),
  });
}
