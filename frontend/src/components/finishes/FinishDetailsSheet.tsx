import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { applyFinish } from '@/domain/design/finishes/applyFinishes';
import type { FinishQuote } from '@/domain/design/finishes/finishQuotes';
import { isRoomSurfaceKind } from '@/domain/design/finishes/finishScopes';
import { PERSPECTIVE_ASPECT_RATIO } from '@/domain/drawing/drawRoomPerspective';
import { findWallSide } from '@/domain/drawing/elevation/wallAreas';
import { useLocale } from '@/hooks/useLocale';
import { useSheetContentWidth } from '@/hooks/useSheetContentWidth';
import { SPACING } from '@/theme/tokens';

import { formatUnitPrice, getScopeTitle } from './finishLabels';
import { ElevationPreview, RoomPreview } from './FinishPreviews';
import { QuoteAmounts } from './QuoteAmounts';
import type { FinishPicker } from './useFinishPicker';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { PlanPreview } from '../plan/PlanPreview';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

const PREVIEW_WIDTH_RATIO = 0.64;
const MAX_PREVIEW_WINDOW_RATIO = 0.33;

interface DetailsProps {
  picker: FinishPicker;
  quote: FinishQuote;
}

/** The customer's own house as it would look with the finish. */
function AppliedPreview({ picker, quote, ...size }: DetailsProps & { width: number; height: number }) {
  const { design, surfaces, target } = picker;
  const finishId = quote.item.id;
  const finishedDesign = useMemo(() => applyFinish(design, surfaces, finishId).design, [design, surfaces, finishId]);

  if (target.kind === 'facade') {
    const side = target.ownerId === null ? null : findWallSide(design, target.ownerId);
    return <ElevationPreview design={finishedDesign} side={side ?? 'front'} {...size} />;
  }
  const room = finishedDesign.rooms.find(({ id }) => id === (target.ownerId ?? surfaces[0]?.ownerId));
  if (room) return <RoomPreview design={finishedDesign} room={room} {...size} />;
  return <PlanPreview design={finishedDesign} floor={target.floor} {...size} />;
}

export function FinishDetailsSheet({ picker, quote }: DetailsProps) {
  const formatters = useLocale();
  const { t, getName } = formatters;
  const contentWidth = useSheetContentWidth();
  const previewWidth = Math.round(contentWidth * PREVIEW_WIDTH_RATIO);
  const maxHeight = useWindowDimensions().height * MAX_PREVIEW_WINDOW_RATIO;
  const height = Math.round(Math.min(previewWidth / PERSPECTIVE_ASPECT_RATIO, maxHeight));
  const { design, target, scope } = picker;
  const { item, pricePerM2, isApplied } = quote;

  return (
    <Sheet
      isOpen
      title={getName(item)}
      onClose={picker.closeDialog}
      footer={
        isApplied ? (
          <Button
            label={t('finishes.details.remove')}
            variant="dangerTinted"
            onPress={() => picker.commitFinish(null)}
          />
        ) : (
          <Button label={t('finishes.details.apply')} onPress={() => picker.chooseFinish(quote)} />
        )
      }
    >
      <Row>
        <CatalogItemPicture item={item} width={contentWidth - previewWidth - SPACING.sm} height={height} />
        <AppliedPreview picker={picker} quote={quote} width={previewWidth} height={height} />
      </Row>
      <Row isWrapping>
        <Badge tone="accent" label={getScopeTitle(design, target, scope, formatters)} />
        <Badge tone="neutral" label={formatUnitPrice(pricePerM2, 'm2', item.currency, formatters)} />
        {item.material && <Badge tone="neutral" label={t(`finishes.materials.${item.material}`)} />}
        {item.isWaterResistant && isRoomSurfaceKind(target.kind) && (
          <Badge tone="neutral" icon="water" label={t('finishes.waterResistant')} />
        )}
      </Row>
      <QuoteAmounts quote={quote} kind={target.kind} />
    </Sheet>
  );
}
