import { replaceById } from '@/domain/collections';
import { DARK_PLAN_PALETTE, LIGHT_PLAN_PALETTE as palette } from '@/domain/drawing/palette';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { getRailingEdges } from '@/domain/drawing/plan/drawOutdoor';
import { getStreetCenterLines } from '@/domain/drawing/plan/drawPlot';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { createRectangle } from '@/domain/geometry/bounds';
import { roundPoint } from '@/domain/geometry/point';

import { buildDesign } from '../../../../dev/fixtures/buildDesign';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { findGroup, listFills, listPaths } from '../../support/shapes';

const design = buildDesign(
  'House',
  [20, 25],
  [
    {
      footprint: [0, 0, 10, 12],
      partitions: [
        [3, 0.2, 3, 11.8],
        [6, 0.2, 6, 11.8],
      ],
      rooms: [
        ['living', 1, 1, ['ceramic-tile']],
        ['bedroom', 4, 1],
      ],
      openings: [
        ['wooden-door', 3.05, 6],
        ['oak-entrance', 8, 11.8],
        ['aluminium-window', 1.5, 0],
      ],
      stairs: [['straight-stair', 9, 5]],
      furniture: [
        ['three-seat-sofa', 1.5, 1, 0, 2],
        ['armchair', 1.5, 4],
      ],
    },
    { footprint: [0, 0, 10, 12], outdoors: [['balcony', [2, 12, 5, 14]]] },
  ],
);
const [living, bedroom] = design.rooms;
const [door, entrance, windowOpening] = design.openings;
const [sofa, armchair] = design.furniture;

function drawPlan(options) {
  return drawFloorPlan({ design, floor: 1, catalog: sampleCatalog, palette, floorStyle: 'finish', ...options });
}

const drawGroup = (key, options) => findGroup(drawPlan(options), key);
const isHatched = (group) => listPaths([group]).some((path) => path.stroke === palette.hatch);

describe('rooms', () => {
  test('the room type style shows the tint alone', () => {
    expect(listPaths([drawGroup(living.id, { floorStyle: 'roomType' })])).toMatchObject([{ fill: '#FEF3C7' }]);
  });

  test('the finish style shows the floor finish', () => {
    expect(listFills([drawGroup(living.id)])[0]).toBe('#ECEEF0');
  });

  test('a finish keeps its colour in the dark palette', () => {
    expect(listFills([drawGroup(living.id, { palette: DARK_PLAN_PALETTE })])[0]).toBe('#ECEEF0');
  });

  test('the finish style hatches a room with no floor finish', () => {
    expect(isHatched(drawGroup(bedroom.id))).toBe(true);
  });

  test('the room type style hatches only the untyped region', () => {
    const hatchedRegions = drawGroup('regions', { floorStyle: 'roomType' }).children.filter(isHatched);
    expect(listFills(hatchedRegions)).toEqual([palette.untypedRegion]);
  });

  test('with no catalogue a finished room shows its tint', () => {
    expect(listPaths([drawGroup(living.id, { catalog: null })])).toMatchObject([{ fill: '#FEF3C7' }]);
  });
});

describe('openings', () => {
  test('a door is a gap, a quarter arc and a leaf', () => {
    expect(listPaths([drawGroup(door.id)]).map((path) => path.pathData)).toEqual([
      'M306.2 555L306.2 645L293.8 645L293.8 555Z',
      'M305 645A90 90 0 0 0 395 555L305 555',
      'M305 555L395 555',
    ]);
  });

  test('a window is parallel lines within its wall', () => {
    expect(listPaths([drawGroup(windowOpening.id)])).toMatchObject([
      { pathData: 'M70 0L230 0L230 20L70 20ZM70 10L230 10', stroke: palette.windowLine },
    ]);
  });

  test('the entrance arrow points at the door from outside', () => {
    const arrow = listPaths([drawGroup(entrance.id)]).find((path) => path.fill === palette.entranceArrow);
    expect(arrow.pathData).toBe('M800 1215L823 1251L777 1251Z');
  });
});

describe('furniture and stairs', () => {
  test('furniture has its chosen colour', () => {
    expect(listFills([drawGroup(sofa.id)])).toContain('#8C3944');
  });

  test('furniture is one faint path in the room type style', () => {
    expect(listFills([drawGroup(sofa.id, { floorStyle: 'roomType' })])).toEqual([palette.highlight]);
  });

  test('an invalid item alone is red, and lies above the others', () => {
    const { children } = drawGroup('placements', { invalidIds: new Set([sofa.id]) });
    expect(children.map((group) => listFills([group]).includes(palette.invalid) && group.key)).toEqual([
      false,
      false,
      sofa.id,
    ]);
  });

  test('a stair is dark among dark tints, where light labels can cross it', () => {
    const stair = drawGroup(design.stairs[0].id, { floorStyle: 'roomType', palette: DARK_PLAN_PALETTE });
    expect(listFills([stair])[0]).toBe('#33373F');
  });

  test('a stair also shows on the floor above', () => {
    expect(drawGroup('placements', { floor: 2 }).children.map((group) => group.key)).toEqual([design.stairs[0].id]);
  });

  test('with no catalogue furniture is a box in its chosen colour', () => {
    expect(listFills([drawGroup(sofa.id, { catalog: null })]).at(-1)).toBe('#8C3944');
  });
});

describe('caching', () => {
  const sofaMoved = { ...design, furniture: [{ ...sofa, y: 2 }, armchair] };
  const secondPartition = design.walls.find((wall) => wall.x1 === 6);
  const wallMoved = { ...design, walls: replaceById(design.walls, { ...secondPartition, x1: 6.5, x2: 6.5 }) };

  test.each([
    ['regions', 'regions'],
    ['openings', 'openings'],
    ['other furniture', armchair.id],
  ])('moving a sofa keeps the shapes of %s', (_, key) => {
    expect(drawGroup(key)).toBe(drawGroup(key, { design: sofaMoved }));
  });

  test('a moved sofa keeps its symbol', () => {
    expect(drawGroup(sofa.id).children[0]).toBe(drawGroup(sofa.id, { design: sofaMoved }).children[0]);
  });

  test.each([
    ['room', living.id],
    ['door', door.id],
  ])('moving a wall keeps the shapes of a %s that it does not touch', (_, key) => {
    expect(drawGroup(key)).toBe(drawGroup(key, { design: wallMoved }));
  });

  test('an unchanged door follows its moved wall', () => {
    const wall = design.walls.find(({ id }) => id === door.wallId);
    drawPlan();
    const movedDoor = drawGroup(door.id, {
      design: { ...design, walls: replaceById(design.walls, { ...wall, x1: 3.5, x2: 3.5 }) },
    });
    expect(listPaths([movedDoor]).at(-1).pathData).toBe('M355 555L445 555');
  });
});

test('a balcony has a railing on the three edges away from the house', () => {
  const edges = getRailingEdges(design.outdoors[0], design.footprints[1].vertices);
  expect(edges.map((edge) => edge.start)).toEqual([
    { x: 5, y: 12 },
    { x: 5, y: 14 },
    { x: 2, y: 14 },
  ]);
});

test.each([
  [1, 12.7],
  [2, 14.7],
  [undefined, 14.7],
])('the bounds of floor %s reach y = %d', (floor, expectedMaxY) => {
  expect(getPlanBounds(design, floor)).toEqual({ minX: -0.7, minY: -0.7, maxX: 10.7, maxY: expectedMaxY });
});

test('the two streets of a corner plot meet outside its corner', () => {
  const [rightStreet, bottomStreet] = getStreetCenterLines({
    vertices: createRectangle(0, 0, 20, 30),
    areaM2: 600,
    streetEdgeIndexes: [1, 2],
  });
  expect([rightStreet.end, bottomStreet.start].map(roundPoint)).toEqual([
    { x: 22.3, y: 32.3 },
    { x: 22.3, y: 32.3 },
  ]);
});
