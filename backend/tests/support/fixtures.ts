import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

import type { Catalog, CatalogItem } from '../../src/schemas/catalog';
import type { Design } from '../../src/schemas/design';
import type { ModelDesign } from '../../src/schemas/model';

function createItem(category, subtype, nameEn, unit, unitPrice, overrides = {}): CatalogItem {
  return {
    id: randomUUID(),
    category,
    subtype,
    nameEn,
    nameAr: 'صنف',
    unit,
    unitPrice,
    currency: 'SAR',
    colors: [],
    widthM: null,
    depthM: null,
    heightM: null,
    imageKey: null,
    coveragePerUnit: null,
    active: true,
    ...overrides,
  };
}

export const ITEMS = {
  concrete: createItem('material', 'concrete', 'Concrete', 'm3', 1000),
  tile: createItem('finish', 'floor', 'Tile', 'm2', 50, {
    imageKey: 'catalog/tile.png',
    material: 'ceramic',
    isWaterResistant: true,
    appearance: { key: 'tile', colors: ['#EEDDCC'], moduleWidthM: 0.6, moduleHeightM: 0.3 },
  }),
  paint: createItem('finish', 'wall', 'Paint', 'litre', 28.5, { coveragePerUnit: 10, isWaterResistant: false }),
  gypsum: createItem('finish', 'ceiling', 'Gypsum', 'm2', 80),
  stone: createItem('finish', 'facade', 'Stone', 'm2', 165),
  paver: createItem('finish', 'outdoor', 'Paver', 'm2', 60, { active: false }),
  door: createItem('opening', 'door', 'Door', 'piece', 950, { widthM: 0.9, heightM: 2.1 }),
  bed: createItem('furniture', 'bed', 'Bed', 'piece', 1800, {
    widthM: 1.8,
    depthM: 2,
    colors: ['#7C93B2'],
    roomTypes: ['bedroom'],
  }),
};

export const CATALOG: Catalog = {
  priceList: { id: randomUUID(), effectiveDate: '2020-01-01', currency: 'SAR' },
  items: Object.values(ITEMS),
  allowances: [{ id: 'plumbing', nameAr: 'السباكة', nameEn: 'Plumbing', ratePerM2: 80 }],
  finishPackages: [
    {
      tier: 'standard',
      nameAr: 'قياسية',
      nameEn: 'Standard',
      facadeFinishId: ITEMS.stone.id,
      outdoorFinishId: ITEMS.paver.id,
      rooms: [
        {
          roomType: 'bedroom',
          floorFinishId: ITEMS.tile.id,
          wallFinishId: ITEMS.paint.id,
          ceilingFinishId: ITEMS.gypsum.id,
        },
      ],
    },
  ],
  planningRules: {
    maxCoverageRatio: 0.75,
    streetSetbackM: 3,
    neighborSetbackM: 1.5,
    maxThirdFloorRatio: 0.7,
    minWindowRatio: 0.08,
    roomMinimums: [{ roomType: 'bedroom', areaM2: 6.5, widthM: 2.1 }],
  },
};

function createRectangle(x, y, widthM, depthM) {
  return [
    { x, y },
    { x: x + widthM, y },
    { x: x + widthM, y: y + depthM },
    { x, y: y + depthM },
  ];
}

/** The children of one kind all lie at the same position, which the server does not check. */
export function createDesignFixture(overrides = {}, childCounts = {}): Design {
  const counts = { walls: 1, rooms: 1, openings: 1, outdoors: 1, stairs: 1, furniture: 1, ...childCounts };
  const createChildren = (count, properties) =>
    Array.from({ length: count }, () => ({ id: randomUUID(), ...properties }));

  const walls = createChildren(counts.walls, {
    floor: 1,
    kind: 'exterior',
    x1: 5.125,
    y1: 5.125,
    x2: 15.125,
    y2: 5.125,
    thicknessM: 0.2,
    finishExteriorId: ITEMS.stone.id,
  });
  const rooms = createChildren(counts.rooms, {
    floor: 1,
    type: 'bedroom',
    name: 'غرفة الأطفال',
    polygon: createRectangle(5.25, 5.25, 4, 5),
    areaM2: 20,
    floorFinishId: ITEMS.tile.id,
    wallFinishId: ITEMS.paint.id,
    ceilingFinishId: ITEMS.gypsum.id,
  });
  const placement = { floor: 1, x: 7.125, y: 7.125, rotation: 90 };

  return {
    id: randomUUID(),
    name: 'Family house',
    sourceModelId: null,
    floors: 1,
    wallHeightM: 3,
    status: 'draft',
    version: 0,
    plot: { vertices: createRectangle(0, 0, 20, 30), areaM2: 600 },
    footprints: [{ floor: 1, vertices: createRectangle(5, 5, 10, 12) }],
    walls,
    rooms,
    openings: createChildren(counts.openings, {
      wallId: walls[0].id,
      kind: 'door',
      offsetM: 1.125,
      widthM: 0.9,
      heightM: 2.1,
      catalogItemId: ITEMS.door.id,
      hingeSide: 'start',
      swingSide: 'right',
    }),
    outdoors: createChildren(counts.outdoors, {
      floor: 1,
      kind: 'terrace',
      polygon: createRectangle(5, 3, 4, 2),
      areaM2: 8,
      finishId: ITEMS.paver.id,
    }),
    stairs: createChildren(counts.stairs, { ...placement, catalogItemId: randomUUID() }),
    furniture: createChildren(counts.furniture, {
      ...placement,
      catalogItemId: ITEMS.bed.id,
      roomId: rooms[0].id,
      colorCode: '#7C93B2',
    }),
    ...overrides,
  };
}

export function createModelFixture(overrides = {}): ModelDesign {
  return {
    id: randomUUID(),
    nameAr: 'بيت الفناء',
    nameEn: 'Courtyard house',
    bedrooms: 1,
    floors: 1,
    builtAreaM2: 120,
    imageKey: null,
    roomNames: [],
    payload: createDesignFixture(),
    ...overrides,
  };
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createPngChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** A valid black image, stored uncompressed at one byte per pixel. */
export function createPng(widthPx = 4, heightPx = 4) {
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    createPngChunk('IHDR', Buffer.concat([encodeUint32(widthPx), encodeUint32(heightPx), Buffer.of(8, 0, 0, 0, 0)])),
    createPngChunk('IDAT', deflateSync(Buffer.alloc((widthPx + 1) * heightPx), { level: 0 })),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}
