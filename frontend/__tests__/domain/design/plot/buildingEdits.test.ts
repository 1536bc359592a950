import { listBoundaryGaps } from '@/domain/design/plot/boundaryGaps';
import { mirrorBuilding, rotateBuilding, setBoundaryGap, setPresetSize } from '@/domain/design/plot/buildingEdits';
import { canLeaveStep } from '@/domain/design/plot/draftProblems';
import { describePreset, PRESET_KINDS } from '@/domain/design/plot/footprintPresets';
import { placePreset } from '@/domain/design/plot/placeBuilding';
import { getBuildableZones, isWithinSetbacks } from '@/domain/design/plot/setbacks';
import { getBounds } from '@/domain/geometry/bounds';
import { getPolygonArea } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { roundHalfUp } from '@/domain/rounding';

import { createBox, createPolygon } from '../../../support/houseFixtures';
import { createBuildingDraft, NOTCHED_PLOT, RULES } from '../../../support/plotFixtures';

const PENTAGON = createPolygon([0, 25], [0, 3], [13, 0], [20, 6], [20, 25]);
const rectangle = createBuildingDraft();
const lShape = placePreset(rectangle, 'lShape', RULES);
const uShape = placePreset(rectangle, 'uShape', RULES);

const setSize = (draft, dimension, valueM, measure = 'sizeM') =>
  setPresetSize(draft, { dimension, measure }, valueM, RULES);
const listGaps = (draft) => listBoundaryGaps(draft.plot.vertices, draft.footprint);
const getDistances = (draft) => listGaps(draft).map(({ segment }) => roundHalfUp(getSegmentLength(segment), 2));

test('the setback line is 3 m from a street and 1.5 m from a neighbour', () => {
  expect(getBuildableZones(rectangle.plot, RULES).map(getBounds)).toEqual([
    { minX: 1.5, minY: 1.5, maxX: 18.5, maxY: 27 },
  ]);
});

describe.each(PRESET_KINDS)('a new %s', (kind) => {
  test.each([
    ['the smallest plot', createBox(0, 0, 10, 10)],
    ['a triangle', createPolygon([0, 25], [12, 0], [24, 25])],
    ['a notched plot', NOTCHED_PLOT],
    ['an L-shaped plot', createPolygon([0, 0], [12, 0], [12, 28], [40, 28], [40, 40], [0, 40])],
  ])('is valid and behind the setbacks of %s', (_, plotVertices) => {
    const draft = placePreset(createBuildingDraft(plotVertices), kind, RULES);
    const { footprint, plot } = draft;
    expect([describePreset(footprint).kind, canLeaveStep(draft), isWithinSetbacks(footprint, plot, RULES)]).toEqual([
      kind,
      true,
      true,
    ]);
  });
});

test('a plot too narrow for its setbacks still gets a building inside it', () => {
  expect(canLeaveStep(createBuildingDraft(createBox(0, 0, 5, 30)))).toBe(true);
});

describe('a typed size', () => {
  test('keeps the top left corner', () => {
    expect(setSize(rectangle, 'width', 10.25).draft.footprint).toEqual(createBox(4, 8, 14.25, 22));
  });

  test('shifts the building to stay behind the setbacks', () => {
    expect(setSize(rectangle, 'width', 16).draft.footprint).toEqual(createBox(2.5, 8, 18.5, 22));
  });

  test('leaves a building that the customer put across a setback', () => {
    const draft = { ...rectangle, footprint: createBox(0, 8, 12, 22) };
    expect(setSize(draft, 'width', 13).draft.footprint).toEqual(createBox(0, 8, 13, 22));
  });

  test('wider than the plot blocks Next', () => {
    expect(canLeaveStep(setSize(rectangle, 'width', 21).draft)).toBe(false);
  });

  test('of an L keeps its 5 × 6 m notch', () => {
    expect(getPolygonArea(setSize(lShape, 'width', 14).draft.footprint)).toBe(166);
  });

  test('of a notch still applies after a turn', () => {
    const { draft } = setSize(rotateBuilding(uShape, RULES), 'depth', 6, 'notchSizeM');
    expect(getPolygonArea(draft.footprint)).toBe(138);
  });

  test('that leaves a U no wings is refused with the range', () => {
    expect(setSize(uShape, 'width', 11, 'notchSizeM').error).toEqual({
      code: 'lengthOutOfRange',
      values: { minM: 0.5, maxM: 10 },
    });
  });
});

test('a turn swaps width and depth about the centre', () => {
  expect(getBounds(rotateBuilding(rectangle, RULES).footprint)).toEqual({ minX: 3, minY: 9, maxX: 17, maxY: 21 });
});

test('mirroring moves the notch of an L to the other side', () => {
  expect(describePreset(mirrorBuilding(lShape, RULES).footprint).width).toEqual({
    startM: 4,
    sizeM: 12,
    notchOffsetM: 0,
    notchSizeM: 5,
  });
});

describe('boundary distances', () => {
  test('are measured to each side', () => {
    expect(getDistances(rectangle)).toEqual([8, 4, 8, 4]);
  });

  test('move the building when typed', () => {
    expect(getDistances(setBoundaryGap(rectangle, listGaps(rectangle)[2], 3.25).draft)).toEqual([12.75, 4, 3.25, 4]);
  });

  test('are exact to a slanted side', () => {
    const draft = createBuildingDraft(PENTAGON);
    expect(getDistances(setBoundaryGap(draft, listGaps(draft)[1], 2.5).draft)[1]).toBe(2.5);
  });

  test('can be 0 to a slanted side', () => {
    const draft = { ...createBuildingDraft(PENTAGON), footprint: createBox(4, 8, 12, 20) };
    expect(canLeaveStep(setBoundaryGap(draft, listGaps(draft)[1], 0).draft)).toBe(true);
  });

  test('leave out a side that the building crosses', () => {
    expect(listGaps({ ...rectangle, footprint: createBox(12, 8, 24, 22) }).map((gap) => gap.edgeIndex)).not.toContain(
      1,
    );
  });

  test('reach a notch that the building wraps around', () => {
    const footprint = createPolygon([5, 4], [12, 4], [12, 13], [19, 13], [19, 4], [25, 4], [25, 20], [5, 20]);
    expect(getDistances({ ...createBuildingDraft(NOTCHED_PLOT), footprint })).toEqual([4, 2, 3, 3, 4, 5, 10, 5]);
  });
});
