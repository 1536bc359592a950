import { findCatalogItem, listActiveItems } from '@/domain/catalog/lookup';
import { duplicateOpening } from '@/domain/design/openings/addOpening';
import { deleteOpening, replaceOpeningItem } from '@/domain/design/openings/editOpening';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { applyEdit } from '@/stores/editorStore';
import type { Opening } from '@/types/entities';

import { ClosingActions } from './ClosingActions';
import { OpeningControls } from './OpeningControls';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { ProductHeader } from '../products/ProductHeader';
import { ReplaceButton } from '../products/ReplaceButton';
import { selectCreated } from '../products/selectCreated';

export function OpeningPanel({ opening }: { opening: Opening }) {
  const { t } = useLocale();
  const { openings } = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  const item = findCatalogItem(catalog, opening.catalogItemId);
  const kindName = t(`common.openingKinds.${opening.kind}`);
  return (
    <>
      <ProductHeader item={item} fallbackTitle={kindName} detail={kindName} />
      <OpeningControls opening={opening} item={item} />
      <Row justify="flex-end">
        {catalog && (
          <ReplaceButton
            instance={opening}
            collection={openings}
            items={listActiveItems(catalog, 'opening', opening.kind)}
            replaceItem={replaceOpeningItem}
          />
        )}
        <IconButton
          icon="copy-outline"
          label={t('common.duplicate')}
          variant="inset"
          onPress={() =>
            selectCreated(
              'opening',
              applyEdit((design) => duplicateOpening(design, opening.id)),
            )
          }
        />
        <ClosingActions deleteObject={(design) => deleteOpening(design, opening.id)} />
      </Row>
    </>
  );
}
