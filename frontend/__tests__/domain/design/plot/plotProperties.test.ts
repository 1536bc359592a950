import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { flexDeedOutline } from '@/domain/design/plot/deedOutline';
import { findDraftProblem } from '@/domain/design/plot/draftProblems';
import { turnSideToBottom } from '@/domain/design/plot/orientation';
import { getDistance, rotatePoint, roundPoint } from '@/domain/geometry/point';
import { getEdge, getInwardNormal, getPolygonArea } from '@/domain/geometry/polygon';

import { createBox, createPolygon } from '../../../support/houseFixtures';
import {
  createBuildingDraft,
  createDeedDraft,
  createPlotDraft,
  getSideLengths,
  NOTCHED_PLOT,
} from '../../../support/plotFixtures';

const ORIGIN = { x: 0, y: 0 };

/** A function that gives a polygon either winding and any rotation. */
const orientations = fc
  .record({ angleDeg: fc.integer({ min: 0, max: 35_999 }), isReversed: fc.boolean() })
  .map(({ angleDeg, isReversed }) => (polygon) => {
    const rotated = polygon.map((vertex) => roundPoint(rotatePoint(vertex, ORIGIN, (angleDeg * Math.PI) / 18_000)));
    return isReversed ? rotated.reverse() : rotated;
  });
const radii = fc.array(fc.integer({ min: 14, max: 38 }), { minLength: 3, maxLength: 20, size: 'max' });
const sideLengths = fc.array(
  fc.integer({ min: 800, max: 2000 }).map((lengthCm) => lengthCm / 100),
  { minLength: 4, maxLength: 20, size: 'max' },
);

/** Corners at equal angles around the origin always form a simple polygon. */
const createStar = (radiiM) =>
  radiiM.map((x, index) => rotatePoint({ x, y: 0 }, ORIGIN, (2 * Math.PI * index) / radiiM.length));

const findFootprintProblem = (plot, footprint) =>
  findDraftProblem({ ...createPlotDraft(plot), step: 'building', footprint });

const assertProperty = (...propertyArguments) => fc.assert(fc.property(...propertyArguments), { seed: 3, numRuns: 50 });

describe('in both windings and at any rotation', () => {
  test('the area is the sum of the triangles around the centre', () => {
    assertProperty(radii, orientations, (radiiM, orient) => {
      const triangleAreasM2 = radiiM.map(
        (radiusM, index) => (radiusM * radiiM.at(index - 1) * Math.sin((2 * Math.PI) / radiiM.length)) / 2,
      );
      expect(
        Math.abs(createPlotDraft(orient(createStar(radiiM))).plot.areaM2 - sumBy(triangleAreasM2, Number)),
      ).toBeLessThan(0.1);
    });
  });

  test('a simple plot is valid', () => {
    assertProperty(radii, orientations, (radiiM, orient) => {
      expect(findDraftProblem(createPlotDraft(orient(createStar(radiiM))))).toBeNull();
    });
  });

  test.each([
    ['sidesCross', createPolygon([0, 0], [30, 30], [30, 0], [0, 20])],
    ['cornerSpike', createPolygon([0, 0], [25, 0], [20, 0], [20, 30], [0, 30])],
    ['cornerRepeated', createPolygon([0, 0], [20, 0], [10, 15], [20, 30], [0, 30], [10, 15])],
  ])('%s is found', (expectedCode, vertices) => {
    assertProperty(orientations, (orient) => {
      expect(findDraftProblem(createPlotDraft(orient(vertices))).error.code).toBe(expectedCode);
    });
  });

  test('a footprint that touches the boundary and a notch is inside', () => {
    assertProperty(orientations, (orient) => {
      expect(findFootprintProblem(orient(NOTCHED_PLOT), orient(createBox(0, 10, 30, 25).reverse()))).toBeNull();
    });
  });

  test('an edge across a notch puts 8 m² outside', () => {
    assertProperty(orientations, (orient) => {
      const { outsideParts } = findFootprintProblem(orient(NOTCHED_PLOT), orient(createBox(5, 6, 25, 20)));
      expect(sumBy(outsideParts, getPolygonArea)).toBeCloseTo(8, 1);
    });
  });

  test('the first building is inside the plot', () => {
    assertProperty(radii, orientations, (radiiM, orient) => {
      expect(findDraftProblem(createBuildingDraft(orient(createStar(radiiM))))).toBeNull();
    });
  });

  test('a side turned to the bottom is level, with the plot above it', () => {
    assertProperty(radii, orientations, fc.nat(2), (radiiM, orient, edgeIndex) => {
      const { vertices } = turnSideToBottom(createPlotDraft(orient(createStar(radiiM))), edgeIndex).plot;
      const { start, end } = getEdge(vertices, edgeIndex);
      expect([start.y - end.y, getInwardNormal(vertices, edgeIndex).y]).toEqual([0, -1]);
    });
  });
});

test('the sides and diagonals of a plot give its area back', () => {
  const fanRadii = fc.array(fc.integer({ min: 20, max: 40 }), { minLength: 3, maxLength: 9 });
  assertProperty(fanRadii, (radiiM) => {
    const vertices = [ORIGIN, ...radiiM.map((x, index) => rotatePoint({ x, y: 0 }, ORIGIN, index * 0.3))];
    const { plot } = createDeedDraft(getSideLengths(vertices), radiiM.slice(1, -1));
    expect(plot.areaM2 / getPolygonArea(vertices)).toBeCloseTo(1, 2);
  });
});

describe('for any deed sides', () => {
  test('the outline has those sides', () => {
    assertProperty(sideLengths, (sidesM) => {
      expect(getSideLengths(createDeedDraft(sidesM).plot.vertices)).toEqual(sidesM);
    });
  });

  test('a dragged corner nears the finger while every side holds', () => {
    const offsets = fc.integer({ min: 1, max: 6 });
    assertProperty(sideLengths, offsets, offsets, (sidesM, offsetX, offsetY) => {
      const { plot, deed } = createDeedDraft(sidesM);
      const target = { x: plot.vertices[2].x + offsetX, y: plot.vertices[2].y + offsetY };
      const vertices = flexDeedOutline(plot.vertices, deed, 2, target);
      expect(getSideLengths(vertices)).toEqual(sidesM);
      expect(getDistance(vertices[2], target)).toBeLessThan(Math.hypot(offsetX, offsetY) / 2);
    });
  });
});
