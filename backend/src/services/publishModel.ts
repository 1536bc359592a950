import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Database } from 'better-sqlite3';

import type { Storage } from '../context';
import { readDesignJson } from './designs';
import { getImageDirectory, writeMediaFile } from './mediaFiles';
import { readPngSize } from './png';
import { findDesign } from '../db/designs';
import { insertModelIfAbsent } from '../db/models';
import { type Design, designSchema } from '../schemas/design';
import { consistentModelSchema, type ModelDesign } from '../schemas/model';
import { parseInput } from '../schemas/parseInput';

interface LocalizedName {
  nameAr: string;
  nameEn: string;
}

interface ModelPublication extends LocalizedName {
  designId: string;
  /** As the app's Areas screen shows it. The server computes no geometry. */
  builtAreaM2: number;
  /** Each applies to the rooms whose name equals either of its names. */
  roomTranslations: LocalizedName[];
  image?: Buffer;
}

function readDesign(database: Database, designId: string): Design {
  const row = findDesign(database, designId);
  if (!row || row.deletedAt) throw new Error(`design "${designId}" is unknown or deleted`);
  return designSchema.parse(JSON.parse(readDesignJson(database, row)));
}

function translateRoomNames(design: Design, translations: LocalizedName[]): ModelDesign['roomNames'] {
  return translations.flatMap((translation) => {
    const { nameAr, nameEn } = translation;
    const rooms = design.rooms.filter(({ name }) => name === nameAr || name === nameEn);
    if (rooms.length === 0) throw new Error(`design "${design.id}" has no room named "${nameEn}" or "${nameAr}"`);
    return rooms.map((room) => ({ roomId: room.id, ...translation }));
  });
}

/** Adds a copy of a saved design to the gallery, without its owner's budget. The design itself is unchanged. */
export function publishModel({ database, mediaDirectory }: Storage, publication: ModelPublication): ModelDesign {
  const { designId, nameAr, nameEn, builtAreaM2, roomTranslations, image } = publication;
  if (image && !readPngSize(image)) throw new Error('The image is not a complete PNG');

  const design = readDesign(database, designId);
  const id = randomUUID();
  const imageKey = `models/${id}.png`;
  const model = parseInput(consistentModelSchema, {
    id,
    nameAr,
    nameEn,
    bedrooms: design.rooms.filter((room) => room.type === 'bedroom').length,
    floors: design.floors,
    builtAreaM2,
    imageKey: image ? imageKey : null,
    roomNames: translateRoomNames(design, roomTranslations),
    payload: {
      ...design,
      id,
      name: nameEn,
      sourceModelId: null,
      status: 'draft',
      version: 0,
      updatedAt: undefined,
      budget: undefined,
    },
  });

  if (image) writeMediaFile(path.join(getImageDirectory(mediaDirectory), imageKey), image);
  insertModelIfAbsent(database, model);
  return model;
}
