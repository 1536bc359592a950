import { listActiveItems } from '@/domain/catalog/lookup';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import {
  type AdditionKind,
  getWallAddition,
  setAdditionItem,
  setAdditionKind,
  useOpeningModeStore,
} from '@/stores/openingModeStore';

import { OpeningCard } from './OpeningCard';
import { OutdoorHint } from './OutdoorHint';
import { Hint } from '../../ui/Hint';
import { ScrollRow } from '../../ui/ScrollRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { NoPricesNotice } from '../products/NoPricesNotice';

const ADDITION_KINDS: readonly AdditionKind[] = ['door', 'window', 'mainEntrance', 'terrace', 'balcony'];

/** `minHeight` gives every kind the same panel height, which keeps the plan still. */
const REGULAR_SIZES = { pictureSize: 76, minHeight: 123 };
const SHORT_WINDOW_SIZES = { pictureSize: 54, minHeight: 96 };

function AdditionChoices({ pictureSize }: { pictureSize: number }) {
  const { t, getName } = useLocale();
  const isWideLayout = useIsWideLayout();
  const modeState = useOpeningModeStore();
  const catalog = useCatalogStore((state) => state.catalog);
  const addition = getWallAddition(modeState, catalog);
  if (typeof addition === 'string') return <OutdoorHint kind={addition} />;
  if (!catalog) return <NoPricesNotice />;
  if (!addition) return <Hint icon="information-circle-outline" message={t('openings.noProducts')} />;

  const cards = listActiveItems(catalog, 'opening', modeState.kind).map((item) => (
    <OpeningCard
      key={item.id}
      item={item}
      pictureSize={pictureSize}
      isSelected={item === addition}
      onPress={() => setAdditionItem(item.id)}
    />
  ));
  return (
    <>
      {!isWideLayout && <ScrollRow key={modeState.kind}>{cards}</ScrollRow>}
      <Text variant="detail" color="supportingText" isCentered>
        {t(`openings.hints.${modeState.kind}`, { productName: getName(addition) })}
      </Text>
      {isWideLayout && cards}
    </>
  );
}

/** Chooses what a tap on a wall adds. */
export function AdditionPicker() {
  const { t } = useLocale();
  const kind = useOpeningModeStore((state) => state.kind);
  const { pictureSize, minHeight } = useIsShortWindow() ? SHORT_WINDOW_SIZES : REGULAR_SIZES;
  return (
    <>
      <SegmentedControl
        options={ADDITION_KINDS.map((value) => ({ value, label: t(`openings.kinds.${value}`) }))}
        value={kind}
        onChange={setAdditionKind}
      />
      <Column gap="sm" justify="center" style={{ minHeight }}>
        <AdditionChoices pictureSize={pictureSize} />
      </Column>
    </>
  );
}
