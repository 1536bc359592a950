import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { listFinishableSurfaces } from '@/domain/design/finishes/finishScopes';
import { PERSPECTIVE_ASPECT_RATIO } from '@/domain/drawing/drawRoomPerspective';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { createFinishLines } from '@/domain/estimate/quantityLines';
import { useLocale } from '@/hooks/useLocale';
import { useSheetContentWidth } from '@/hooks/useSheetContentWidth';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { showSurfaceKind } from '@/stores/finishModeStore';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Catalog, Design, Room } from '@/types/entities';

import { CatalogItemPicture } from '../../catalog/CatalogItemPicture';
import { RoomPreview } from '../../finishes/FinishPreviews';
import { ListRow } from '../../ui/ListRow';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MAX_PREVIEW_WINDOW_RATIO = 0.5;

function SurfaceRow({
  surface,
  catalog,
  onPress,
}: {
  surface: MeasuredSurface;
  catalog: Catalog;
  onPress: () => void;
}) {
  const { t, getName, formatFixedArea, formatMoney } = useLocale();
  const [line] = createFinishLines([surface], catalog);
  const item = line?.item ?? undefined;
  const cost = line?.lineCost ?? null;
  const areaText = `${t(`common.surfaces.${surface.kind}`)} · ${formatFixedArea(surface.netAreaM2)}`;
  return (
    <ListRow
      leading={<CatalogItemPicture item={item} width={TOUCH_TARGET_SIZE} />}
      title={item ? getName(item) : t(line ? 'estimate.noPrice' : 'finishes.noFinish')}
      subtitle={item?.active === false ? `${areaText}\n${t('common.discontinued')}` : areaText}
      trailing={
        cost === null ? undefined : <Text variant="label">{formatMoney(cost, catalog.priceList.currency)}</Text>
      }
      onPress={onPress}
    />
  );
}

/** A small perspective of `room` that opens a large one, with the finish and cost of each surface. */
export function RoomPreviewButton({ design, catalog, room }: { design: Design; catalog: Catalog; room: Room }) {
  const formatters = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_PREVIEW_WINDOW_RATIO;
  const largeHeight = Math.min(useSheetContentWidth() / PERSPECTIVE_ASPECT_RATIO, maxHeight);
  const name = getEstimateLabels(design, formatters).getPartName(room.id);
  const surfaces = listFinishableSurfaces(design).filter(({ ownerId }) => ownerId === room.id);

  const renderPreview = (height: number) => (
    <RoomPreview design={design} room={room} width={height * PERSPECTIVE_ASPECT_RATIO} height={height} />
  );

  function showSurface({ kind }: MeasuredSurface) {
    setIsOpen(false);
    showSurfaceKind(kind);
  }

  return (
    <>
      <PressableScale aria-label={formatters.t('finishes.openRoomPreview', { name })} onPress={() => setIsOpen(true)}>
        {renderPreview(TOUCH_TARGET_SIZE)}
      </PressableScale>
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <Column align="center">{renderPreview(largeHeight)}</Column>
        <Column>
          {surfaces.map((surface) => (
            <SurfaceRow key={surface.kind} surface={surface} catalog={catalog} onPress={() => showSurface(surface)} />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
