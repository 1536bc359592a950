import { type ReactNode, useState } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';

import { Swatch } from '../../finishes/Swatch';
import type { FinishPicker } from '../../finishes/useFinishPicker';
import { Notice } from '../../ui/Notice';
import { ScrollRow } from '../../ui/ScrollRow';
import { Row } from '../../ui/Stack';

const SWATCH_SIZES = {
  regular: { width: 108, pictureHeight: 66 },
  short: { width: 142, pictureHeight: 46, titleLineCount: 1 },
  grid: { width: 98, pictureHeight: 66, titleLineCount: 3 },
};

/** A scrolling row in the bottom panel, and a grid in the side panel. */
export function SwatchList({ picker, leading }: { picker: FinishPicker; leading: ReactNode }) {
  const { t } = useLocale();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  // The finish that is applied on mount comes first, so it shows without scrolling and no swatch moves after a tap.
  const [firstItemId] = useState(() => picker.quotes.find((quote) => quote.isApplied)?.item.id);
  if (picker.quotes.length === 0) return <Notice tone="neutral" message={t('finishes.noneOffered')} />;

  const renderSwatches = (size: keyof typeof SWATCH_SIZES) =>
    [...picker.quotes]
      .sort((a, b) => Number(b.item.id === firstItemId) - Number(a.item.id === firstItemId))
      .map((quote) => <Swatch key={quote.item.id} picker={picker} quote={quote} {...SWATCH_SIZES[size]} />);

  if (isWideLayout) {
    return (
      <>
        {leading}
        <Row isWrapping align="flex-start">
          {renderSwatches('grid')}
        </Row>
      </>
    );
  }
  return (
    <ScrollRow>
      {leading}
      {renderSwatches(isShortWindow ? 'short' : 'regular')}
    </ScrollRow>
  );
}
