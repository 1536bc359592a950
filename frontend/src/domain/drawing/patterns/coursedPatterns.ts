import { createCourses } from './courses';
import { createSpots, createStreaks, createVeins } from './grain';
import { fillPolygons, scatterPolygons, type PatternOptions, type PatternTile } from './primitives';
import { shadeColor } from '../color';
import { pickRandom } from '../randomSource';

export function createTilePattern(options: PatternOptions): PatternTile {
  return createCourses(options, { columnCount: 4, rowCount: 4, jointWidthM: 0.012, toneStrength: 0.022 });
}

export function createCheckerPattern(options: PatternOptions): PatternTile {
  return createCourses(options, {
    columnCount: 2,
    rowCount: 2,
    jointWidthM: 0.004,
    toneStrength: 0.01,
    drawDetail: (cells) => fillPolygons(cells.slice(1, 3), options.accentColor),
  });
}

export function createMosaicPattern(options: PatternOptions): PatternTile {
  const { baseColor, accentColors, getRandom } = options;
  const glassColors = [shadeColor(baseColor, 0.25), ...accentColors.slice(1)];
  return createCourses(options, {
    columnCount: 12,
    rowCount: 12,
    jointWidthM: 0.005,
    toneStrength: 0.07,
    drawDetail: (cells) =>
      cells
        .filter(() => getRandom(0, 1) < 0.35)
        .map((points) => ({ points, color: pickRandom(glassColors, getRandom) })),
  });
}

export function createBrickPattern(options: PatternOptions): PatternTile {
  return createCourses(options, {
    columnCount: 5,
    rowCount: 10,
    jointWidthM: 0.009,
    toneStrength: 0.065,
    rowShifts: [0, 0.5],
  });
}

export function createAshlarPattern(options: PatternOptions): PatternTile {
  const { accentColor, baseColor, getRandom } = options;
  return createCourses(options, {
    columnCount: 4,
    rowCount: 6,
    jointWidthM: 0.016,
    toneStrength: 0.06,
    rowShifts: [0, 0.5],
    jointJitter: 0.2,
    drawDetail: (cells) => [
      ...fillPolygons(createSpots(cells, 3, 0.09, getRandom), accentColor, 0.08),
      ...fillPolygons(createSpots(cells, 3, 0.07, getRandom), shadeColor(baseColor, 0.4), 0.1),
      ...fillPolygons(createSpots(cells, 14, 0.011, getRandom), accentColor, 0.5),
    ],
  });
}

export function createTravertinePattern(options: PatternOptions): PatternTile {
  const { accentColor, baseColor, getRandom } = options;
  return createCourses(options, {
    columnCount: 2,
    rowCount: 4,
    jointWidthM: 0.009,
    toneStrength: 0.03,
    rowShifts: [0, 0.5],
    drawDetail: (cells) => [
      ...fillPolygons(createStreaks(cells, 6, 0.09, getRandom), accentColor, 0.12),
      ...fillPolygons(createStreaks(cells, 4, 0.07, getRandom), shadeColor(baseColor, 0.6), 0.24),
      ...fillPolygons(createSpots(cells, 60, 0.01, getRandom), accentColor, 0.55),
    ],
  });
}

export function createPlankPattern(options: PatternOptions): PatternTile {
  const { accentColor, getRandom } = options;
  return createCourses(options, {
    columnCount: 2,
    rowCount: 10,
    jointWidthM: 0.006,
    toneStrength: 0.07,
    rowShifts: [0, 0.4, 0.8, 0.2, 0.6],
    jointJitter: 0.05,
    drawDetail: (cells) => [
      ...fillPolygons(createStreaks(cells, 4, 0.008, getRandom), accentColor, 0.36),
      ...fillPolygons(createStreaks(cells, 2, 0.05, getRandom), accentColor, 0.13),
    ],
  });
}

export function createMarblePattern(options: PatternOptions): PatternTile {
  return createCourses(options, {
    columnCount: 3,
    rowCount: 3,
    jointWidthM: 0.005,
    toneStrength: 0.018,
    drawDetail: (slabs) => slabs.flatMap((slab) => createVeins(slab, options)),
  });
}

export function createTerrazzoPattern(options: PatternOptions): PatternTile {
  const { baseColor, accentColors, moduleWidthM: sizeM, getRandom } = options;
  const scatterChips = (count: number, radiusM: number, vertexCount: number, opacity?: number) =>
    accentColors.flatMap((color) =>
      fillPolygons(scatterPolygons({ sizeM, count, radiusM, vertexCount }, getRandom), color, opacity),
    );
  return createCourses(
    { ...options, moduleHeightM: sizeM, accentColor: shadeColor(baseColor, -0.12) },
    {
      columnCount: 1,
      rowCount: 1,
      jointWidthM: 0.006,
      toneStrength: 0,
      drawDetail: () => [...scatterChips(9, 0.024, 4), ...scatterChips(36, 0.01, 3, 0.75)],
    },
  );
}
