import type { Appearance, CatalogItem } from '@/types/entities';

import { drawOpeningFront } from './fronts/drawOpeningFront';
import { drawFurnitureSymbol, drawStairSymbol } from './items/drawTopView';
import { drawMaterialPicture } from './materialPicture';
import { drawFinish } from './patterns/drawFinish';
import type { Picture } from './picture';
import type { Shape } from './shape';
import { getItemSize } from '../catalog/itemSize';
import { clampToRange } from '../geometry/axisRange';
import { createCenteredBounds, expandBounds, getBoundsPolygon, type Bounds } from '../geometry/bounds';
import { ORIGIN } from '../geometry/point';

const MARGIN_RATIO = 0.07;
const MIN_MARGIN_M = 0.17;
const SWATCH_MODULE_COUNT = 3;
const SWATCH_SIZE_RANGE_M = { min: 0.55, max: 1.8 };

/** Shows a few modules of the pattern, so that a mosaic and a slab are both legible. */
function drawSwatch(appearance: Appearance): Picture {
  const { moduleWidthM = 0.25, moduleHeightM = moduleWidthM } = appearance;
  const meanModuleM = (moduleWidthM + moduleHeightM) / 2;
  const sizeM = clampToRange(meanModuleM * SWATCH_MODULE_COUNT, SWATCH_SIZE_RANGE_M);
  // Starting inside a module keeps joints off the swatch's edges.
  const startM = -sizeM / SWATCH_MODULE_COUNT / 2;
  const bounds = { minX: startM, minY: 0, maxX: startM + sizeM, maxY: sizeM };
  return { shapes: [drawFinish(appearance, [getBoundsPolygon(bounds)])], bounds, fit: 'cover' };
}

function frameShapes(shapes: readonly Shape[], bounds: Bounds): Picture {
  const sizeM = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  return { shapes, bounds: expandBounds(bounds, Math.max(sizeM * MARGIN_RATIO, MIN_MARGIN_M)) };
}

/** A finish's swatch, an opening's front, or a top view. Null when the item has no `appearance`. */
export function drawItemPicture(item: CatalogItem, colorCode?: string): Picture | null {
  const { appearance, category, subtype } = item;
  if (!appearance) return null;
  if (category === 'finish') return drawSwatch(appearance);
  if (category === 'material' && subtype !== 'stair') return drawMaterialPicture(appearance);

  const { widthM, depthM, heightM } = getItemSize(item);
  if (category === 'opening') {
    const kind = subtype === 'window' || subtype === 'mainEntrance' ? subtype : 'door';
    return frameShapes(drawOpeningFront(appearance, kind, widthM, heightM), {
      minX: 0,
      minY: 0,
      maxX: widthM,
      maxY: heightM,
    });
  }
  const symbol = subtype === 'stair' ? drawStairSymbol(item, 'up') : drawFurnitureSymbol(item, colorCode);
  return frameShapes([symbol], createCenteredBounds(ORIGIN, widthM, depthM));
}
