import type { ModelDesign } from '@/types/entities';

/** Null accepts any number. */
export interface ModelFilter {
  readonly bedrooms: number | null;
  readonly floors: number | null;
}

export const NO_MODEL_FILTER: ModelFilter = { bedrooms: null, floors: null };

/** As `ModelFilter.bedrooms`, it also accepts every higher number. */
export const MAX_BEDROOM_FILTER = 5;

export function filterModels(models: readonly ModelDesign[], { bedrooms, floors }: ModelFilter): ModelDesign[] {
  return models.filter(
    (model) =>
      (bedrooms === null || Math.min(model.bedrooms, MAX_BEDROOM_FILTER) === bedrooms) &&
      (floors === null || model.floors === floors),
  );
}
