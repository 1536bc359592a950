import type { Shape } from './shape';
import { createCenteredBounds, getBoundsCenter, type Bounds } from '../geometry/bounds';

/** Shapes with the part of the plane that frames them. */
export interface Picture {
  readonly shapes: readonly Shape[];
  readonly bounds: Bounds;
  /** "contain", the default, shows all of `bounds`. "cover" fills the viewport and crops the rest. */
  readonly fit?: 'contain' | 'cover';
}

/** Centres `picture` in a viewport of `widthPt` by `heightPt`. */
export function fitPicture({ bounds, fit }: Omit<Picture, 'shapes'>, widthPt: number, heightPt: number) {
  const scales = [widthPt / (bounds.maxX - bounds.minX), heightPt / (bounds.maxY - bounds.minY)];
  const pointsPerMeter = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const visibleBounds = createCenteredBounds(
    getBoundsCenter(bounds),
    widthPt / pointsPerMeter,
    heightPt / pointsPerMeter,
  );
  return { pointsPerMeter, visibleBounds };
}
