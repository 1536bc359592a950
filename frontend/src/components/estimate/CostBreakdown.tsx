import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Estimate, type LineGroup, listCategories } from '@/domain/estimate/calculateEstimate';
import { listSectionCosts, type HouseSection } from '@/domain/estimate/listSectionCosts';
import { getLineKey, type QuantityLine } from '@/domain/estimate/quantityLines';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import { formatFixed } from '@/i18n/numberFormat';
import { CATEGORY_COLORS } from '@/theme/estimateColors';
import { SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { AmountRow } from './AmountRow';
import { CHEVRON_SIZE, Disclosure } from './Disclosure';
import { LineCostRow } from './LineCostRow';
import { RoundingNote } from './RoundingNote';
import { getRoomIcon, SECTION_ICONS } from './sectionIcons';
import { DividedCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const GROUPINGS = ['category', 'room'] as const;
const DOT_SIZE = 10;

interface TitledGroup extends LineGroup {
  readonly marker: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
}

function describeSection(design: Design, section: HouseSection | null, formatters: Formatters) {
  const { t, getFloorName } = formatters;
  if (!section) {
    return {
      ...SECTION_ICONS.sharedWorks,
      title: t('estimate.cost.sharedWorks'),
      subtitle: t('estimate.cost.sharedWorksNote'),
    };
  }
  const { getPartName } = getEstimateLabels(design, formatters);
  const subtitle = design.floors > 1 ? getFloorName(section.floor) : undefined;
  if (section.kind === 'room')
    return { ...getRoomIcon(section.room.type), title: getPartName(section.room.id), subtitle };
  if (section.kind === 'outdoor') {
    return { ...SECTION_ICONS[section.outdoor.kind], title: getPartName(section.outdoor.id), subtitle };
  }
  const title = t(section.kind === 'facade' ? 'common.surfaces.facade' : 'common.circulation');
  return { ...SECTION_ICONS[section.kind], title, subtitle };
}

function groupBySection(design: Design, estimate: Estimate, formatters: Formatters): TitledGroup[] {
  return listSectionCosts(design, estimate).map((group) => {
    const { title, subtitle, ...iconProps } = describeSection(design, group.section, formatters);
    return { ...group, title, subtitle, marker: <IconTile {...iconProps} size={40} /> };
  });
}

function groupByCategory(estimate: Estimate, { t }: Formatters): TitledGroup[] {
  return listCategories(estimate).map((group) => ({
    ...group,
    title: t(`estimate.categories.${group.category}`),
    marker: <View style={[styles.dot, { backgroundColor: CATEGORY_COLORS[group.category] }]} />,
  }));
}

function GroupHeader({ marker, title, subtitle, subtotal, isComplete }: TitledGroup) {
  const { t } = useLocale();
  return (
    <>
      {marker}
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="supportingText">
            {subtitle}
          </Text>
        ) : null}
        {!isComplete && (
          <Text variant="captionStrong" color="warning">
            {t('estimate.cost.incomplete')}
          </Text>
        )}
      </Column>
      <Text variant="bodyStrong">{formatFixed(subtotal)}</Text>
    </>
  );
}

interface CostBreakdownProps {
  design: Design;
  estimate: Estimate;
  onSelectLine: (line: QuantityLine) => void;
}

export function CostBreakdown({ design, estimate, onSelectLine }: CostBreakdownProps) {
  const formatters = useLocale();
  const { t } = formatters;
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('category');
  const groups =
    grouping === 'room' ? groupBySection(design, estimate, formatters) : groupByCategory(estimate, formatters);

  return (
    <>
      <Row role="radiogroup">
        {GROUPINGS.map((value) => (
          <Chip
            key={value}
            label={t(`estimate.cost.views.${value}`)}
            isSelected={value === grouping}
            onPress={() => setGrouping(value)}
          />
        ))}
      </Row>
      <DividedCard key={grouping}>
        {groups.map((group, index) => (
          <Disclosure key={index} header={<GroupHeader {...group} />} contentStyle={styles.lines}>
            {group.lines.map((line) => (
              <LineCostRow key={getLineKey(line)} design={design} line={line} onPress={() => onSelectLine(line)} />
            ))}
            {group.lines.length === 0 && <AmountRow title={t('estimate.emptyCategory')} amountText="" />}
          </Disclosure>
        ))}
      </DividedCard>
      <RoundingNote total={estimate.total} parts={groups.map(({ subtotal }) => subtotal)} />
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  lines: { marginStart: DOT_SIZE + SPACING.md, marginEnd: CHEVRON_SIZE + SPACING.md },
});
