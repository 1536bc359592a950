import { useCatalogStore } from '@/stores/catalogStore';
import type { PlanningRules } from '@/types/entities';

/** The provider's advice. It is undefined until a catalogue that has it is loaded. */
export function usePlanningRules(): PlanningRules | undefined {
  return useCatalogStore((state) => state.catalog?.planningRules);
}
