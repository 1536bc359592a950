import type { Catalog, Design } from '@/types/entities';

import type { Saving } from './listSavings';
import { groupBy } from '../collections';
import { acceptEdit, type CommandResult } from '../design/commandResult';
import { applyFinish } from '../design/finishes/applyFinishes';
import { replaceOpeningItem } from '../design/openings/editOpening';
import { replacePlacementItem } from '../design/placements/editPlacement';

/** Applies all of `savings`, or none. */
export function applySavings(design: Design, catalog: Catalog, savings: readonly Saving[]): CommandResult {
  let result: CommandResult = acceptEdit(design);
  // One command for each item, because each command passes over the whole design.
  for (const [item, itemSavings] of groupBy(savings, (saving) => saving.item)) {
    if (!result.ok) break;
    const surfaces = itemSavings.flatMap((saving) => (saving.kind === 'finish' ? saving.surfaces : []));
    const pieceIds = itemSavings.flatMap((saving) => (saving.kind === 'finish' ? [] : saving.pieceIds));
    if (item.category === 'finish') result = applyFinish(result.design, surfaces, item.id);
    else if (item.category === 'opening') result = replaceOpeningItem(result.design, pieceIds, item);
    else result = replacePlacementItem(result.design, catalog, pieceIds, item);
  }
  return result;
}
