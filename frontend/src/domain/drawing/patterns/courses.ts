import type { Polygon } from '@/types/entities';

import { fillPolygons, varyTones, type PatternOptions, type PatternPolygon, type PatternTile } from './primitives';
import { createRange, getCyclicItem } from '../../collections';
import { createRectangle } from '../../geometry/bounds';

interface CourseLayout {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly jointWidthM: number;
  readonly toneStrength: number;
  /** The shift of each row in modules. The list repeats. */
  readonly rowShifts?: readonly number[];
  /** How far a vertical joint can move at random, in modules. */
  readonly jointJitter?: number;
  /** Adds detail over the units. `cells` are in row order. */
  readonly drawDetail?: (cells: readonly Polygon[]) => PatternPolygon[];
}

/** Rows of rectangular units with joints in the accent colour: the basis of tiles, masonry and planks. */
export function createCourses(options: PatternOptions, layout: CourseLayout): PatternTile {
  const { baseColor, accentColor, moduleWidthM, moduleHeightM, getRandom } = options;
  const { columnCount, rowCount, jointWidthM, toneStrength, rowShifts = [0], jointJitter = 0, drawDetail } = layout;
  const widthM = columnCount * moduleWidthM;
  const heightM = rowCount * moduleHeightM;
  const hasAlignedJoints = rowShifts.length === 1 && jointJitter === 0;
  const joints: Polygon[] = [];
  const cells: Polygon[] = [];

  for (const row of createRange(rowCount)) {
    const y = row * moduleHeightM;
    const jointXs = createRange(columnCount).map(
      (column) => (column + getCyclicItem(rowShifts, row) + getRandom(-jointJitter, jointJitter)) * moduleWidthM,
    );
    joints.push(createRectangle(0, y, widthM, jointWidthM));
    jointXs.forEach((x, column) => {
      const nextX = jointXs[column + 1] ?? getCyclicItem(jointXs, 0) + widthM;
      cells.push(
        createRectangle(x + jointWidthM, y + jointWidthM, nextX - x - jointWidthM, moduleHeightM - jointWidthM),
      );
      if (!hasAlignedJoints) joints.push(createRectangle(x, y, jointWidthM, moduleHeightM));
      else if (row === 0) joints.push(createRectangle(x, 0, jointWidthM, heightM));
    });
  }

  const polygons = [
    ...fillPolygons(joints, accentColor),
    ...varyTones(cells, toneStrength, options),
    ...(drawDetail?.(cells) ?? []),
  ];
  return { widthM, heightM, baseColor, polygons };
}
