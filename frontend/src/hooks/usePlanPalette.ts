import { DARK_PLAN_PALETTE, LIGHT_PLAN_PALETTE, type PlanPalette } from '@/domain/drawing/palette';
import { useTheme } from '@/theme/theme';

export function usePlanPalette(): PlanPalette {
  return useTheme().isDark ? DARK_PLAN_PALETTE : LIGHT_PLAN_PALETTE;
}
