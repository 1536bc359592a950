// COMMAND_COUNT and COMMAND_SEED in the environment choose a longer or a different run.
import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getFloorNumbers } from '@/domain/design/selectors';
import { getWallPolygon } from '@/domain/design/walls/wallSolid';
import { intersectPolygons } from '@/domain/geometry/clipping';
import { getPolygonArea, getSignedArea } from '@/domain/geometry/polygon';
import { commitDesign, getOpenDesign, openDesign, UNDO_STEP_LIMIT, undoEdit } from '@/stores/editorStore';

import { validateDesign } from '../../../../dev/fixtures/validateDesign';
import { createHouse, L_SHAPE, RECTANGLE, ROTATED_RECTANGLE } from '../../support/houseFixtures';
import { COMMAND_NAMES, RATIO_COUNT, runRandomCommand } from '../../support/randomCommands';

const COMMAND_COUNT = Number(process.env.COMMAND_COUNT ?? 900);
const COMMAND_SEED = Number(process.env.COMMAND_SEED ?? 1);

const FOOTPRINTS = [
  { name: 'rectangular', footprint: RECTANGLE, seed: 3 * COMMAND_SEED },
  { name: 'L-shaped', footprint: L_SHAPE, seed: 3 * COMMAND_SEED + 1 },
  { name: 'rotated', footprint: ROTATED_RECTANGLE, seed: 3 * COMMAND_SEED + 2 },
];

/** Oblique walls put corners between millimetres, in both the regions and the wall solids. */
const AREA_TOLERANCE_M2 = 0.05;
const ROOM_REMOVING_COMMANDS = [
  'clearRoomType',
  'deleteRoom',
  'deleteWallSpan',
  'moveWallEndpoint',
  'setWallLength',
  'setFloorCount',
];
const OPENING_REMOVING_COMMANDS = ['deleteOpening', 'deleteRoom', 'deleteWallSpan', 'setFloorCount'];
/** Drawn more often, so that plans fill up. */
const FREQUENT_COMMANDS = ['addWall', 'addWall', 'addRoom', 'addRoom', 'splitRoom', 'addOpening', 'moveWall'];

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...COMMAND_NAMES, ...FREQUENT_COMMANDS),
  ratios: fc.array(
    fc.nat(9999).map((value) => value / 10_000),
    { minLength: RATIO_COUNT, maxLength: RATIO_COUNT },
  ),
});
const sequenceArbitrary = fc.array(stepArbitrary, { minLength: UNDO_STEP_LIMIT, maxLength: UNDO_STEP_LIMIT });

function findAreaViolations(design) {
  return getFloorNumbers(design).flatMap((floor) => {
    const layout = getFloorLayout(design, floor);
    const solids = [...layout.exteriorWalls, ...layout.interiorWalls].map((wall) => getWallPolygon(layout, wall));
    const wallAreaM2 = sumBy(intersectPolygons(solids, [layout.footprint]), getSignedArea);
    const errorM2 = sumBy(layout.regions, (region) => region.areaM2) + wallAreaM2 - getPolygonArea(layout.footprint);
    return Math.abs(errorM2) <= AREA_TOLERANCE_M2
      ? []
      : [`regions + walls - footprint is ${errorM2} on floor ${floor}`];
  });
}

function findLostIds(itemsBefore, itemsAfter) {
  return itemsBefore.filter(({ id }) => !itemsAfter.some((item) => item.id === id)).map(({ id }) => `"${id}" is lost`);
}

function findViolations(commandName, before, after) {
  // The copy shares no cached layout with the command that made it.
  const storedDesign = JSON.parse(JSON.stringify(after));
  return [
    ...validateDesign(storedDesign),
    ...findAreaViolations(storedDesign),
    ...(ROOM_REMOVING_COMMANDS.includes(commandName) ? [] : findLostIds(before.rooms, after.rooms)),
    ...(OPENING_REMOVING_COMMANDS.includes(commandName) ? [] : findLostIds(before.openings, after.openings)),
  ];
}

test.each(FOOTPRINTS)('random commands keep a $name house valid, and undo restores it', ({ footprint, seed }) => {
  const property = fc.property(sequenceArbitrary, (steps) => {
    openDesign(createHouse([], footprint));
    const initialJson = JSON.stringify(getOpenDesign());
    steps.forEach((step, index) => {
      const result = runRandomCommand(getOpenDesign(), step);
      if (!result?.ok) return;
      const violations = findViolations(step.commandName, getOpenDesign(), result.design);
      expect(violations.map((violation) => `step ${index}, ${step.commandName}: ${violation}`)).toEqual([]);
      commitDesign(result.design);
    });
    steps.forEach(() => undoEdit());
    expect(JSON.stringify(getOpenDesign())).toBe(initialJson);
  });
  const numRuns = Math.ceil(COMMAND_COUNT / FOOTPRINTS.length / UNDO_STEP_LIMIT);
  fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
});
