import { fillPolygons, type PatternOptions, type PatternTile, scatterPolygons } from './primitives';
import { shadeColor } from '../color';

interface TextureLayer {
  readonly count: number;
  readonly radiusM: number;
  readonly vertexCount: number;
  readonly opacity: number;
}

/** Scatters each of `layers` once in a darker and once in a lighter shade of the base colour. */
function createTexture(
  { baseColor, getRandom }: PatternOptions,
  sizeM: number,
  layers: readonly TextureLayer[],
): PatternTile {
  const polygons = layers.flatMap(({ opacity, ...layer }) =>
    [-0.25, 0.4].flatMap((shade) =>
      fillPolygons(scatterPolygons({ sizeM, ...layer }, getRandom), shadeColor(baseColor, shade), opacity),
    ),
  );
  return { widthM: sizeM, heightM: sizeM, baseColor, polygons };
}

export function createPlainPattern(options: PatternOptions): PatternTile {
  return createTexture(options, 1, []);
}

export function createPlasterPattern(options: PatternOptions): PatternTile {
  return createTexture(options, 1.5, [
    { count: 9, radiusM: 0.22, vertexCount: 11, opacity: 0.05 },
    { count: 22, radiusM: 0.1, vertexCount: 8, opacity: 0.06 },
    { count: 260, radiusM: 0.007, vertexCount: 3, opacity: 0.4 },
  ]);
}

export function createCarpetPattern(options: PatternOptions): PatternTile {
  return createTexture(options, 0.6, [
    { count: 24, radiusM: 0.014, vertexCount: 3, opacity: 0.24 },
    { count: 260, radiusM: 0.009, vertexCount: 3, opacity: 0.36 },
  ]);
}
