import { findCatalogItem } from '@/domain/catalog/lookup';
import { getPricePerM2 } from '@/domain/design/finishes/finishQuotes';
import type { FinishTarget } from '@/domain/design/finishes/finishScopes';
import { needsFinish } from '@/domain/design/finishes/surfaceQueries';
import { useLocale } from '@/hooks/useLocale';

import { formatUnitPrice } from './finishLabels';
import type { FinishPicker } from './useFinishPicker';
import { Notice } from '../ui/Notice';

interface ReplacementNoticeProps {
  picker: FinishPicker;
  /** Receives a surface that has the finish to replace. */
  onReplace: (target: FinishTarget) => void;
}

/** Marks the first finish in the picker's scope that is discontinued or has left the catalogue. */
export function ReplacementNotice({ picker: { surfaces, catalog, scope }, onReplace }: ReplacementNoticeProps) {
  const formatters = useLocale();
  const { t, getName } = formatters;
  const surface = surfaces.find((candidate) => candidate.finishId !== null && needsFinish(candidate, catalog));
  if (!surface) return null;

  const item = findCatalogItem(catalog, surface.finishId);
  const pricePerM2 = item ? getPricePerM2(surface.kind, item) : null;
  const message =
    item && pricePerM2 !== null
      ? t('finishes.replacement.notice', {
          name: getName(item),
          price: formatUnitPrice(pricePerM2, 'm2', item.currency, formatters),
        })
      : t('finishes.replacement.unpriced');
  const action = { label: t('finishes.replacement.action'), onPress: () => onReplace(surface) };
  return <Notice tone="warning" message={message} action={scope === 'sameFinish' ? undefined : action} />;
}
