import { useState } from 'react';

import { quoteFinishes } from '@/domain/design/finishes/finishQuotes';
import { isWetRoomSurface } from '@/domain/design/finishes/finishScopes';
import { useLocale } from '@/hooks/useLocale';
import type { CatalogItem } from '@/types/entities';

import { QuoteAmounts } from './QuoteAmounts';
import type { FinishPicker } from './useFinishPicker';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const PICTURE_SIZE = 56;

/** Says how many rooms a finish will change and what that costs, with or without kitchens and baths. */
export function ConfirmRoomsSheet({ picker, item }: { picker: FinishPicker; item: CatalogItem }) {
  const { t, getName } = useLocale();
  const [areWetRoomsExcluded, setAreWetRoomsExcluded] = useState(!item.isWaterResistant);
  const { design, catalog, target } = picker;

  const changeableSurfaces = picker.surfaces.filter((surface) => surface.finishId !== item.id);
  const surfaces = changeableSurfaces.filter((surface) => !(areWetRoomsExcluded && isWetRoomSurface(surface)));
  const quote = quoteFinishes(design, catalog, target.kind, surfaces).find((candidate) => candidate.item === item);

  return (
    <Sheet
      isOpen
      title={t('finishes.confirmation.title')}
      onClose={picker.closeDialog}
      footer={
        <Button
          label={t('finishes.confirmation.apply')}
          isDisabled={surfaces.length === 0}
          onPress={() => picker.commitFinish(item.id, surfaces)}
        />
      }
    >
      <ListRow
        leading={<CatalogItemPicture item={item} width={PICTURE_SIZE} />}
        title={t('finishes.confirmation.message', { count: surfaces.length })}
        subtitle={getName(item)}
      />
      {changeableSurfaces.some(isWetRoomSurface) && (
        <CheckboxRow
          label={t('finishes.confirmation.excludeWetRooms')}
          warning={item.isWaterResistant ? undefined : t('finishes.confirmation.notWaterResistant')}
          isChecked={areWetRoomsExcluded}
          onChange={setAreWetRoomsExcluded}
        />
      )}
      {quote && <QuoteAmounts quote={quote} kind={target.kind} />}
    </Sheet>
  );
}
