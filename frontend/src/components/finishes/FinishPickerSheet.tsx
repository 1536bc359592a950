import { useState } from 'react';

import {
  type FinishScope,
  type FinishTarget,
  getDefaultScope,
  sumNetAreas,
} from '@/domain/design/finishes/finishScopes';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Catalog } from '@/types/entities';

import { FinishBrowser } from './FinishBrowser';
import { FinishDialogs } from './FinishDialogs';
import { getScopeTitle } from './finishLabels';
import { ReplacementCard } from './ReplacementCard';
import { ScopeChips } from './ScopeChips';
import { useFinishPicker } from './useFinishPicker';
import { NoPricesState } from '../estimate/NoPricesState';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FinishPickerSheetProps {
  /** A surface of the open design. The sheet is closed while this is null. */
  target: FinishTarget | null;
  initialScope?: FinishScope;
  /** Also called after a finish is applied. */
  onClose: () => void;
}

function PricedPickerSheet({
  catalog,
  target,
  initialScope = getDefaultScope(target),
  onClose,
}: FinishPickerSheetProps & { catalog: Catalog; target: FinishTarget }) {
  const formatters = useLocale();
  const { t, formatFixedArea } = formatters;
  const [choice, setChoice] = useState({ target, scope: initialScope });
  const picker = useFinishPicker(catalog, choice.target, choice.scope, onClose);
  const isReplacing = choice.scope === 'sameFinish';
  const isLandscapePhone = useIsLandscapePhone();

  const scopeChips = !isReplacing && <ScopeChips picker={picker} onChange={(scope) => setChoice({ target, scope })} />;
  const header = (
    <>
      <Row>
        <Text variant="label" numberOfLines={1} style={layoutStyles.inlineUserText}>
          {getScopeTitle(picker.design, choice.target, choice.scope, formatters)}
        </Text>
        <Text variant="detail" color="supportingText">
          {formatFixedArea(sumNetAreas(picker.surfaces))}
        </Text>
      </Row>
      {isLandscapePhone && scopeChips}
      <ReplacementCard picker={picker} onReplace={(surface) => setChoice({ target: surface, scope: 'sameFinish' })} />
    </>
  );
  return (
    <>
      <Sheet
        isOpen
        isFullHeight
        title={isReplacing ? t('finishes.replacement.title') : t(`finishes.browserTitles.${target.kind}`)}
        onClose={onClose}
        footer={!isLandscapePhone && scopeChips}
      >
        <FinishBrowser picker={picker} header={header} />
      </Sheet>
      <FinishDialogs picker={picker} />
    </>
  );
}

/** The whole finish picker for one surface. It edits the open design itself, in one undo step. */
export function FinishPickerSheet({ target, initialScope, onClose }: FinishPickerSheetProps) {
  const { t } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  if (!target) return null;
  if (!catalog) {
    return (
      <Sheet isOpen title={t(`finishes.browserTitles.${target.kind}`)} onClose={onClose}>
        <NoPricesState />
      </Sheet>
    );
  }
  return (
    <PricedPickerSheet
      key={`${target.kind}/${target.ownerId}`}
      catalog={catalog}
      target={target}
      initialScope={initialScope}
      onClose={onClose}
    />
  );
}
