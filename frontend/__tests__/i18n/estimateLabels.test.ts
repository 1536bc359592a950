import { calculateEstimate } from '@/domain';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { FORMATTERS } from '@/i18n/formatters';

import { createCornerRoomHouse, findLine, removeSampleItem } from '../support/estimateFixtures';

function listPartNames(design, parts) {
  return parts.map(({ id }) => getEstimateLabels(design, FORMATTERS.en).getPartName(id));
}

test('rooms of the same name are numbered', () => {
  const design = createCornerRoomHouse({
    rooms: [
      ['bedroom', 7, 7],
      ['bedroom', 12, 12],
    ],
  });

  expect(listPartNames(design, design.rooms)).toEqual(['Bedroom 1', 'Bedroom 2']);
});

test.each([
  [0, ['North wall', 'East wall', 'South wall', 'West wall']],
  [90, ['West wall', 'North wall', 'East wall', 'South wall']],
  [320, ['North-east wall', 'South-east wall', 'South-west wall', 'North-west wall']],
])('with north at %d°, exterior walls are named by the direction that they face', (northAngleDeg, expectedNames) => {
  const house = createCornerRoomHouse({ partitions: [], rooms: [] });

  expect(listPartNames({ ...house, plot: { ...house.plot, northAngleDeg } }, house.walls)).toEqual(expectedNames);
});

test('an item that is not in the catalogue is named by its room', () => {
  const design = createCornerRoomHouse();
  const line = findLine(calculateEstimate(design, removeSampleItem('ceramic-tile')), 'ceramic-tile');

  expect(getEstimateLabels(design, FORMATTERS.en).getLineName(line)).toBe('Unlisted item (Bedroom)');
});
