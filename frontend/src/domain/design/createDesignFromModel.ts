import type { Design, Locale, ModelDesign } from '@/types/entities';

import { cloneDesign } from './createDesign';
import { localizeModel } from './localizeModel';

/** Returns an editable deep copy of `model` with new ids, and with its name and room names in `locale`. */
export function createDesignFromModel(model: ModelDesign, locale: Locale): Design {
  return cloneDesign(localizeModel(model, locale), { sourceModelId: model.id, status: 'draft' });
}
