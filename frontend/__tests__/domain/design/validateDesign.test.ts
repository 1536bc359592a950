import { cloneDesign } from '@/domain/design/createDesign';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { generateHouse } from '../../../../dev/fixtures/generatedHouse';
import { validateDesign } from '../../../../dev/fixtures/validateDesign';
import { addOutdoorArea, addUpperFloor, createBox, createHouse } from '../../support/houseFixtures';

const villa = createFamilyVilla();
const twoFloors = addUpperFloor(createHouse());

test('the sample houses are valid', () => {
  expect([villa, generateHouse({ roomCount: 30, floorCount: 3 })].flatMap(validateDesign)).toEqual([]);
});

test('a clone is valid and shares no id with its source', () => {
  const clone = cloneDesign(villa);
  const { walls, rooms, openings, outdoors, stairs, furniture } = villa;
  const cloneJson = JSON.stringify(clone);
  expect(validateDesign(clone)).toEqual([]);
  expect(
    [villa, walls, rooms, openings, outdoors, stairs, furniture].flat().filter(({ id }) => cloneJson.includes(id)),
  ).toEqual([]);
});

test.each([
  ['is not in design.walls', { ...villa, openings: [{ ...villa.openings[0], wallId: 'missing' }] }],
  ['openingOutsideWall', { ...villa, openings: [{ ...villa.openings[0], offsetM: 0.05 }] }],
  ['openingsOverlap', { ...villa, openings: [villa.openings[0], { ...villa.openings[0], id: 'copy' }] }],
  ['has areaM2 99', { ...villa, rooms: villa.rooms.map((room) => ({ ...room, areaM2: 99 })) }],
  ['balconyNeedsUpperFloor', addOutdoorArea(twoFloors, 1, 'balcony', createBox(2, -1, 6, 0))],
  ['balconyTooDeep', addOutdoorArea(twoFloors, 2, 'balcony', createBox(2, -2.1, 6, 0))],
  ['terraceNeedsRoof', addOutdoorArea(twoFloors, 2, 'terrace', createBox(2, -1, 6, 0))],
  ['outdoorOffWall', addOutdoorArea(twoFloors, 1, 'terrace', createBox(8, -1, 11, 0))],
  ['outdoorOutsidePlot', addOutdoorArea(twoFloors, 1, 'terrace', createBox(2, -11, 6, 0))],
])('reports "%s"', (expectedText, design) => {
  expect(validateDesign(design)[0]).toContain(expectedText);
});
