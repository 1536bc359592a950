import type { Design, Locale, ModelDesign } from '@/types/entities';

import { cloneDesign } from './createDesign';

/** Returns an editable deep copy of `model` with new ids, and with its name and room names in `locale`. */
export function createDesignFromModel(model: ModelDesign, locale: Locale): Design {
  const nameKey = locale === 'ar' ? 'nameAr' : 'nameEn';
  const nameByRoomId = new Map(model.roomNames.map((names) => [names.roomId, names[nameKey]]));
  const rooms = model.payload.rooms.map((room) => ({ ...room, name: nameByRoomId.get(room.id) ?? room.name }));
  return cloneDesign({ ...model.payload, rooms }, { name: model[nameKey], sourceModelId: model.id, status: 'draft' });
}
