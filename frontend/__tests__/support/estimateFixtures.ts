import { buildDesign } from '../../../dev/fixtures/buildDesign';
import { getSampleItem, sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

/** A 10 × 12 m house on a 20 × 30 m plot, with a 4 × 5 m tiled bedroom in its top left corner. */
export function createCornerRoomHouse(overrides = {}, upperFloors = []) {
  const groundFloor = {
    footprint: [5, 5, 15, 17],
    partitions: [
      [9.25, 5.2, 9.25, 10.25],
      [5.2, 10.25, 9.25, 10.25],
    ],
    rooms: [['bedroom', 7, 7, ['ceramic-tile']]],
    ...overrides,
  };
  return buildDesign('Corner room', [20, 30], [groundFloor, ...upperFloors]);
}

export function changeSampleItem(slug, changes) {
  const { id } = getSampleItem(slug);
  return {
    ...sampleCatalog,
    items: sampleCatalog.items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  };
}

export function removeSampleItem(slug) {
  const { id } = getSampleItem(slug);
  return { ...sampleCatalog, items: sampleCatalog.items.filter((item) => item.id !== id) };
}

export function findLine({ lines }, slug) {
  return lines.find((line) => line.materialId === getSampleItem(slug).id);
}
