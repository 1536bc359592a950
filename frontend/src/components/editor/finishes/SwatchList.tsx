import { type ReactNode, useState } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';

import { getColumnWidth } from '../../finishes/getColumnWidth';
import { Swatch } from '../../finishes/Swatch';
import type { FinishPicker } from '../../finishes/useFinishPicker';
import { Notice } from '../../ui/Notice';
import { ScrollRow } from '../../ui/ScrollRow';
import { Row } from '../../ui/Stack';

const REGULAR_SIZE = { width: 108, pictureHeight: 66, titleLineCount: 2 };
const SHORT_WINDOW_SIZE = { width: 142, pictureHeight: 46, titleLineCount: 1 };
const MIN_GRID_SWATCH_WIDTH = 92;

function getGridSwatchSize(gridWidth: number) {
  return { width: getColumnWidth(gridWidth, MIN_GRID_SWATCH_WIDTH), pictureHeight: 66, titleLineCount: 3 };
}

/** A scrolling row in the bottom panel, and a grid in the side panel. */
export function SwatchList({ picker, leading }: { picker: FinishPicker; leading: ReactNode }) {
  const { t } = useLocale();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const [gridWidth, setGridWidth] = useState(0);
  // The finish that is applied on mount comes first, so it shows without scrolling and no swatch moves after a tap.
  const [firstItemId] = useState(() => picker.quotes.find((quote) => quote.isApplied)?.item.id);
  if (picker.quotes.length === 0) return <Notice tone="neutral" message={t('finishes.noneOffered')} />;

  const renderSwatches = (size: typeof REGULAR_SIZE) =>
    [...picker.quotes]
      .sort((a, b) => Number(b.item.id === firstItemId) - Number(a.item.id === firstItemId))
      .map((quote) => <Swatch key={quote.item.id} picker={picker} quote={quote} {...size} />);

  if (isWideLayout) {
    return (
      <>
        {leading}
        <Row isWrapping align="flex-start" onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}>
          {renderSwatches(getGridSwatchSize(gridWidth))}
        </Row>
      </>
    );
  }
  return (
    <ScrollRow>
      {leading}
      {renderSwatches(isShortWindow ? SHORT_WINDOW_SIZE : REGULAR_SIZE)}
    </ScrollRow>
  );
}
