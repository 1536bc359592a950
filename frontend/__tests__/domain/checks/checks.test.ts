import {
  checkBlockedDoors,
  checkBlockedStairs,
  checkEntrance,
  checkMajlisAccess,
  checkReachability,
  checkStairs,
} from '@/domain/checks/accessChecks';
import { checkCoverage, checkSetbacks, checkTopFloor } from '@/domain/checks/plotChecks';
import { reviewDesign } from '@/domain/checks/reviewDesign';
import { checkFlaggedPlacements, checkRoomSizes, checkWindows } from '@/domain/checks/roomChecks';

import { buildDesign } from '../../../../dev/fixtures/buildDesign';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';

const rules = sampleCatalog.planningRules;
const footprint = [5, 5, 15, 17];
const FINISHES = ['ceramic-tile', 'white-paint', 'ceiling-paint'];
const ENTRANCE = ['double-entrance', 12, 16.8];
const DOOR = ['wooden-door', 9.2, 8];

/** A 4 × 11.6 m majlis on the left of a hall, which has the entrance. */
function createHouse(overrides = {}, ...upperFloors) {
  const rooms = [
    ['majlis', 7, 7, FINISHES],
    ['corridor', 12, 7, FINISHES],
  ];
  return buildDesign(
    'Test',
    [20, 25],
    [
      { footprint, partitions: [[9.25, 5.2, 9.25, 16.8]], rooms, openings: [ENTRANCE, DOOR], ...overrides },
      ...upperFloors,
    ],
  );
}

const STAIRS = { stairs: [['straight-stair', 12, 10]] };
const UPPER_BEDROOM = { footprint, rooms: [['bedroom', 7, 7]] };
const createCorridorHouse = (partitions) => createHouse({ partitions, rooms: [['corridor', 5.5, 5.5]], openings: [] });

describe.each([
  {
    name: 'main entrance',
    check: checkEntrance,
    passing: createHouse(),
    failing: createHouse({ openings: [DOOR] }),
    expected: { code: 'noEntrance', focus: { floor: 1, mode: 'openings' } },
  },
  {
    name: 'stair to each upper floor',
    check: checkStairs,
    passing: createHouse(STAIRS, UPPER_BEDROOM),
    failing: createHouse({}, UPPER_BEDROOM),
    expected: { code: 'noStair', focus: { floor: 1, mode: 'structure' } },
  },
  {
    name: 'free floor at both ends of a stair',
    check: (design) => checkBlockedStairs(design, sampleCatalog),
    passing: createHouse(STAIRS, UPPER_BEDROOM),
    failing: createHouse({ stairs: [['straight-stair', 12, 7.3]] }, UPPER_BEDROOM),
    expected: { code: 'blockedStair', focus: { floor: 1, mode: 'structure' } },
  },
  {
    name: 'no stair across a door',
    check: (design) => checkBlockedDoors(design, sampleCatalog),
    passing: createHouse(STAIRS, UPPER_BEDROOM),
    failing: createHouse({ stairs: [['straight-stair', 9.85, 9]] }, UPPER_BEDROOM),
    expected: { code: 'blockedDoor', focus: { floor: 1, mode: 'structure' } },
  },
  {
    name: 'reachability through doors and stairs',
    check: checkReachability,
    passing: createHouse(STAIRS, UPPER_BEDROOM),
    failing: createHouse({ openings: [ENTRANCE, ['bath-window', 9.2, 8]] }),
    expected: { code: 'unreachableRoom', room: { type: 'majlis' } },
  },
  {
    name: 'reachability across a terrace',
    check: checkReachability,
    passing: createHouse({ openings: [ENTRANCE, ['wooden-door', 7, 16.8]], outdoors: [['terrace', [5, 17, 15, 19]]] }),
    failing: createHouse({ openings: [ENTRANCE, ['wooden-door', 7, 16.8]] }),
    expected: { code: 'unreachableRoom' },
  },
  {
    name: 'majlis access',
    check: checkMajlisAccess,
    passing: createHouse(),
    failing: createHouse({
      rooms: [
        ['majlis', 7, 7],
        ['living', 12, 7],
      ],
    }),
    expected: { code: 'majlisBehindFamilyRooms' },
  },
  {
    name: 'furniture in the swing of a door',
    check: (design) => checkBlockedDoors(design, sampleCatalog),
    passing: createHouse({ furniture: [['plant', 8.95, 8.7]] }),
    failing: createHouse({ furniture: [['plant', 8.3, 7.8]] }),
    expected: { code: 'blockedDoor', focus: { mode: 'furniture', selection: { kind: 'furniture' } } },
  },
  {
    name: 'furniture behind a door',
    check: (design) => checkBlockedDoors(design, sampleCatalog),
    passing: createHouse({ furniture: [['plant', 10.2, 8]] }),
    failing: createHouse({ furniture: [['plant', 9.6, 8]] }),
    expected: { code: 'blockedDoor' },
  },
  {
    name: 'window area',
    check: (design) => checkWindows(design, rules),
    passing: createHouse({
      openings: [
        ['aluminium-window', 5, 8],
        ['aluminium-window', 5, 12],
      ],
    }),
    failing: createHouse({
      openings: [
        ['aluminium-window', 5, 8],
        ['aluminium-window', 9.2, 12],
      ],
    }),
    expected: { code: 'smallWindows', measured: expect.closeTo(2.24), advised: expect.closeTo(3.712) },
  },
  {
    name: 'room area',
    check: (design) => checkRoomSizes(design, rules),
    passing: createHouse({
      partitions: [
        [9.25, 5.2, 9.25, 16.8],
        [5.2, 8.05, 9.25, 8.05],
      ],
      openings: [],
    }),
    failing: createHouse({
      partitions: [
        [8.25, 5.2, 8.25, 16.8],
        [5.2, 8.25, 8.25, 8.25],
      ],
      openings: [],
    }),
    expected: { code: 'smallRoom', measured: 9, advised: 11.2 },
  },
  {
    name: 'room width',
    check: (design) => checkRoomSizes(design, rules),
    passing: createHouse({ partitions: [[8.05, 5.2, 8.05, 16.8]], openings: [] }),
    failing: createHouse({ partitions: [[7.95, 5.2, 7.95, 16.8]], openings: [] }),
    expected: { code: 'narrowRoom', measured: expect.closeTo(2.7), advised: 2.8 },
  },
  {
    name: 'width of the narrower arm of an L-shaped corridor',
    check: (design) => checkRoomSizes(design, rules),
    passing: createCorridorHouse([
      [7.25, 16.8, 7.25, 6.15],
      [7.25, 6.15, 14.8, 6.15],
    ]),
    failing: createCorridorHouse([
      [7.25, 16.8, 7.25, 6.05],
      [7.25, 6.05, 14.8, 6.05],
    ]),
    expected: { code: 'narrowRoom', measured: expect.closeTo(0.8), advised: 0.9 },
  },
  {
    name: 'corridor width past the end of a wall',
    check: (design) => checkRoomSizes(design, rules),
    passing: createCorridorHouse([[7.25, 16.8, 7.25, 6.1]]),
    failing: createCorridorHouse([[7.25, 16.8, 7.25, 5.9]]),
    expected: { code: 'narrowRoom', measured: expect.closeTo(0.7) },
  },
  {
    name: 'flagged furniture',
    check: (design) => checkFlaggedPlacements(design, sampleCatalog),
    passing: createHouse({ furniture: [['plant', 7, 12]] }),
    failing: createHouse({ furniture: [['plant', 9.1, 12]] }),
    expected: { code: 'flaggedPlacement', item: { nameEn: 'Potted plant' } },
  },
  {
    name: 'street setback',
    check: (design) => checkSetbacks(design, rules),
    passing: buildDesign('Test', [20, 25], [{ footprint: [5, 5, 15, 22] }]),
    failing: buildDesign('Test', [20, 25], [{ footprint: [5, 5, 15, 22.5] }]),
    expected: { code: 'streetSetback', measured: 2.5, advised: 3 },
  },
  {
    name: 'neighbour setback',
    check: (design) => checkSetbacks(design, rules),
    passing: buildDesign('Test', [20, 25], [{ footprint: [1.5, 5, 15, 17] }]),
    failing: buildDesign('Test', [20, 25], [{ footprint: [1, 5, 15, 17] }]),
    expected: { code: 'neighborSetback', measured: 1, advised: 1.5 },
  },
  {
    name: 'coverage',
    check: (design) => checkCoverage(design, rules),
    passing: buildDesign('Test', [20, 25], [{ footprint: [0, 0, 15, 25] }]),
    failing: buildDesign('Test', [20, 25], [{ footprint: [0, 0, 16, 25] }]),
    expected: { code: 'coverage', measured: 80, advised: 75 },
  },
  {
    name: 'size of the third floor',
    check: (design) => checkTopFloor(design, rules),
    passing: createHouse({}, { footprint }, { footprint: [5, 5, 12, 17] }),
    failing: createHouse({}, { footprint }, { footprint: [5, 5, 13, 17] }),
    expected: { code: 'largeTopFloor', measured: 80, advised: 70 },
  },
])('$name', ({ check, passing, failing, expected }) => {
  test('passes a design that follows the advice', () => {
    expect(check(passing)).toEqual([]);
  });

  test('reports a design that does not', () => {
    expect(check(failing)).toMatchObject([expected]);
  });
});

describe('reviewDesign', () => {
  const facadeSlugs = Array(4).fill('riyadh-stone');

  test.each([
    ['untyped', []],
    ['unfinished', [['majlis', 7, 7]]],
    ['discontinued', [['majlis', 7, 7, ['checkered-tile', 'white-paint', 'ceiling-paint']]]],
  ])('includes an %s part of the estimate', (kind, rooms) => {
    const design = createHouse({ facadeSlugs, rooms: [['corridor', 12, 7, FINISHES], ...rooms] });

    expect(reviewDesign(design, sampleCatalog).estimateProblems).toMatchObject([{ kind }]);
  });

  test('finds nothing in a finished house', () => {
    const design = createHouse({
      facadeSlugs,
      openings: [ENTRANCE, DOOR, ['aluminium-window', 5, 8], ['aluminium-window', 5, 12]],
    });

    expect(reviewDesign(design, sampleCatalog).totalCount).toBe(0);
  });

  test('still checks access without a catalogue', () => {
    expect(reviewDesign(createHouse({ openings: [] }), null).findings).toMatchObject([{ code: 'noEntrance' }]);
  });
});
