import type { CatalogItem } from '@/types/entities';

import { createBathtub, createOvalBathtub, createShower, createToilet, createVanity } from './bathParts';
import { createBed, createBedSet, createCrib } from './bedParts';
import {
  createBookcase,
  createConsole,
  createNightstand,
  createShelving,
  createTvUnit,
  createWardrobe,
} from './cabinetParts';
import { createFloorLamp, createPalm, createPlant } from './decorParts';
import {
  createAppliance,
  createCooker,
  createKitchenUnit,
  createFittedKitchen,
  createFridge,
  createIsland,
  createSinkUnit,
  createWasher,
} from './kitchenParts';
import { createBox, type ItemPart, type PartFactory, transformParts } from './parts';
import { createModernRug, createPersianRug, createPrayerMat, createRoundRug } from './rugParts';
import {
  createCornerSofa,
  createFloorSeating,
  createLoungeChair,
  createMajlisSet,
  createMajlisSofa,
  createPlainSofa,
  createPouf,
  createSofa,
} from './seatingParts';
import { createLStair, createStraightStair, createUStair } from './stairParts';
import { createDesk, createDiningSet, createDressingTable, createRoundDiningSet, createSideTable } from './tableParts';
import { getItemSize } from '../../catalog/itemSize';
import { resolveColor } from '../color';
import { NAMED_COLORS } from '../colorNames';

const STAIR_FACTORIES = new Map<string | undefined, PartFactory>([
  ['lStair', createLStair],
  ['uStair', createUStair],
]);

const FURNITURE_FACTORIES = new Map<string | undefined, PartFactory>([
  ['appliance', createAppliance],
  ['bathtub', createBathtub],
  ['bed', createBed],
  ['bedSet', createBedSet],
  ['bookcase', createBookcase],
  ['console', createConsole],
  ['cooker', createCooker],
  ['cornerSofa', createCornerSofa],
  ['counter', createKitchenUnit],
  ['crib', createCrib],
  ['desk', createDesk],
  ['diningSet', createDiningSet],
  ['dressingTable', createDressingTable],
  ['fittedKitchen', createFittedKitchen],
  ['floorLamp', createFloorLamp],
  ['floorSeating', createFloorSeating],
  ['fridge', createFridge],
  ['island', createIsland],
  ['loungeChair', createLoungeChair],
  ['majlisSet', createMajlisSet],
  ['majlisSofa', createMajlisSofa],
  ['modernRug', createModernRug],
  ['nightstand', createNightstand],
  ['ovalBathtub', createOvalBathtub],
  ['palm', createPalm],
  ['persianRug', createPersianRug],
  ['plainSofa', createPlainSofa],
  ['plant', createPlant],
  ['pouf', createPouf],
  ['prayerMat', createPrayerMat],
  ['roundDiningSet', createRoundDiningSet],
  ['roundRug', createRoundRug],
  ['shelving', createShelving],
  ['shower', createShower],
  ['sideTable', createSideTable],
  ['sinkUnit', createSinkUnit],
  ['sofa', createSofa],
  ['toilet', createToilet],
  ['tvUnit', createTvUnit],
  ['vanity', createVanity],
  ['wardrobe', createWardrobe],
  ['washer', createWasher],
]);

const createPlainBox: PartFactory = ({ widthM, depthM, heightM, color }) => [
  createBox(color, [0, widthM], [0, depthM], [0, heightM], 0.04),
];

function getPartFactory(item: CatalogItem | undefined): PartFactory {
  if (item?.subtype === 'stair') return STAIR_FACTORIES.get(item.appearance?.key) ?? createStraightStair;
  return FURNITURE_FACTORIES.get(item?.appearance?.key ?? item?.subtype) ?? createPlainBox;
}

/**
 * The solids of a furniture item or stair, around its centre, with its back towards negative y. The plan and the 3D
 * view are both built from them. An item with no appearance takes the symbol of its subtype; any other unknown item is
 * a box. A stair rises to `item.heightM`, and its parts are its treads from the lowest up.
 */
export function createItemParts(item: CatalogItem | undefined, colorCode?: string): ItemPart[] {
  const size = getItemSize(item);
  const defaultColor = resolveColor(item?.appearance?.colors[0] ?? item?.colors[0], NAMED_COLORS.ivory);
  const parts = getPartFactory(item)({ ...size, color: resolveColor(colorCode, defaultColor) });
  // A very small item has no room for its fixed-size details.
  const solidParts = parts
    .filter((part) => part.widthM > 0 && part.depthM > 0 && part.topM > part.bottomM)
    .map((part) => ({ ...part, cornerRadiusM: Math.min(part.cornerRadiusM, part.widthM / 2, part.depthM / 2) }));
  return transformParts(solidParts, { x: -size.widthM / 2, y: -size.depthM / 2 });
}
