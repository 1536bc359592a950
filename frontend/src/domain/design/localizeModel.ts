import type { Design, Locale, ModelDesign } from '@/types/entities';

import { createDependencyCache } from '../memoize';

const getCachedDesign = createDependencyCache<Design>();

/** The design of `model`, with its name and its room names in `locale`. Every id stays the model's own. */
export function localizeModel(model: ModelDesign, locale: Locale): Design {
  return getCachedDesign(model, [locale], () => {
    const nameKey = locale === 'ar' ? 'nameAr' : 'nameEn';
    const namesByRoomId = new Map(model.roomNames.map((names) => [names.roomId, names[nameKey]]));
    return {
      ...model.payload,
      name: model[nameKey],
      rooms: model.payload.rooms.map((room) => ({ ...room, name: namesByRoomId.get(room.id) ?? room.name })),
    };
  });
}
