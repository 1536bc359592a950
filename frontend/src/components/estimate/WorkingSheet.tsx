import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { getCyclicItem } from '@/domain/collections';
import { getMeasurementFloor, getMeasurementFocus } from '@/domain/estimate/measurementFocus';
import { getMeasurementRings } from '@/domain/estimate/measurementRings';
import { getOrderQuantity, type QuantityLine } from '@/domain/estimate/quantityLines';
import type { EditorFocus } from '@/domain/selection/selection';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { formatNumber } from '@/i18n/numberFormat';
import { formatLineQuantity } from '@/i18n/quantityFormat';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { AmountRow } from './AmountRow';
import { describeWorkingRow } from './describeWorkingRow';
import { HighlightedPlan } from './HighlightedPlan';
import { LineCostRow } from './LineCostRow';
import { RoundingNote } from './RoundingNote';
import { Divider } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

const PLAN_HEIGHT_RATIO = 0.25;

interface WorkingProps {
  design: Design;
  catalog: Catalog;
  line: QuantityLine;
  /** Absent for a model, which is read-only. */
  onEdit?: (focus: EditorFocus) => void;
}

function Working({ design, catalog, line, onEdit }: WorkingProps) {
  const formatters = useLocale();
  const { t, getCurrencyName } = formatters;
  const { getMeasurementTitle } = getEstimateLabels(design, formatters);
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { height } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const { measurement } = getCyclicItem(line.workingRows, selectedIndex);
  const focus = getMeasurementFocus(design, measurement);
  const orderQuantity = getOrderQuantity(line);

  return (
    <Column style={[styles.content, isWideLayout && styles.wideContent]}>
      <Column style={isWideLayout ? styles.sidePlan : { height: height * PLAN_HEIGHT_RATIO }}>
        <HighlightedPlan
          design={design}
          floor={getMeasurementFloor(design, measurement)}
          rings={getMeasurementRings(design, catalog, measurement)}
          name={getMeasurementTitle(measurement)}
          style={layoutStyles.fill}
        />
        {onEdit && focus && (
          <Column style={styles.editButton}>
            <IconButton
              icon="pencil"
              label={t('estimate.working.edit')}
              variant="floating"
              color="accent"
              onPress={() => onEdit(focus)}
            />
          </Column>
        )}
      </Column>
      <Column flex={1}>
        <FlatList
          data={line.workingRows}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: row, index }) => (
            <AmountRow
              title={getMeasurementTitle(row.measurement)}
              detail={describeWorkingRow(row, design.wallHeightM, formatters)}
              amountText={formatLineQuantity(row.quantity, line.unit, formatters)}
              isStrong
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          )}
          ListFooterComponent={
            <RoundingNote total={line.quantity} parts={line.workingRows.map((row) => row.quantity)} />
          }
        />
        <Column style={styles.totals}>
          <AmountRow
            title={t('estimate.working.quantity')}
            detail={
              orderQuantity === null
                ? undefined
                : t('estimate.quantities.order', { quantity: formatNumber(orderQuantity) })
            }
            amountText={formatLineQuantity(line.quantity, line.unit, formatters)}
            isStrong
          />
          <LineCostRow
            design={design}
            line={line}
            title={`${t('estimate.working.cost')} (${getCurrencyName(catalog.priceList.currency)})`}
          />
        </Column>
      </Column>
    </Column>
  );
}

/** How the quantity of `line` was measured. Tapping a row shows it on the plan. */
export function WorkingSheet({ onClose, ...workingProps }: WorkingProps & { onClose: () => void }) {
  const { getLineName } = getEstimateLabels(workingProps.design, useLocale());
  return (
    <Sheet isOpen isFullHeight title={getLineName(workingProps.line)} onClose={onClose}>
      <Working {...workingProps} />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  wideContent: { flexDirection: 'row', gap: SPACING.lg },
  sidePlan: { width: '42%' },
  editButton: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
  totals: { paddingHorizontal: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.inset },
}));
