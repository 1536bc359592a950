import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  compareAreas,
  compareCosts,
  type ComparedValue,
  compareRooms,
  mapPair,
  type Pair,
} from '@/domain/compare/compareDesigns';
import { useLocale } from '@/hooks/useLocale';
import { formatNumber, formatSigned } from '@/i18n/numberFormat';
import { useCatalogStore } from '@/stores/catalogStore';
import { SPACING } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ComparisonRowProps extends ComparedValue {
  label: string;
  captions?: Pair<string>;
  /** A lower cost is marked as better. An area is neither better nor worse. */
  isCost?: boolean;
  isStrong?: boolean;
}

function ComparisonRow({ label, values, difference, captions, isCost, isStrong }: ComparisonRowProps) {
  const variant = isStrong ? 'label' : 'detail';
  const costTone = difference < 0 ? 'success' : 'warning';
  return (
    <Row accessible role="row" align="flex-start" style={styles.row}>
      <Column flex={1.3}>
        <Text variant={variant} color={isStrong ? 'text' : 'supportingText'}>
          {label}
        </Text>
      </Column>
      {values.map((value, index) => (
        <Column key={index} flex={1} align="flex-end">
          <Text variant={variant}>{formatNumber(value)}</Text>
          {captions && (
            <Text variant="micro" color="supportingText">
              {captions[index]}
            </Text>
          )}
          {index === 1 && difference !== 0 && (
            <Badge
              label={formatSigned(difference, Number.isInteger(difference) ? 0 : 2)}
              tone={isCost ? costTone : 'accent'}
            />
          )}
        </Column>
      ))}
    </Row>
  );
}

function HeaderRow({ unit, designs }: { unit: string; designs: Pair<Design> }) {
  return (
    <Row style={styles.row}>
      {[unit, ...designs.map(({ name }) => name)].map((text, index) => (
        <Row key={index} flex={index === 0 ? 1.3 : 1} justify={index === 0 ? 'flex-start' : 'flex-end'}>
          <Text variant="microStrong" color="supportingText" numberOfLines={1}>
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function CostSection({ designs, catalog }: { designs: Pair<Design>; catalog: Catalog }) {
  const { t, getCurrencyName } = useLocale();
  const { categories, total, moveInCost, omissions } = compareCosts(designs, catalog);
  return (
    <>
      <Section title={t('estimate.tabs.cost')} index={2}>
        <HeaderRow unit={getCurrencyName(catalog.priceList.currency)} designs={designs} />
        {categories.map(({ category, ...value }) => (
          <ComparisonRow key={category} label={t(`estimate.categories.${category}`)} isCost {...value} />
        ))}
        <ComparisonRow label={t('compare.total')} isCost isStrong {...total} />
        <ComparisonRow label={t('compare.moveInCost')} isCost isStrong {...moveInCost} />
      </Section>
      {omissions.map((omission) => (
        <Notice key={omission} tone="warning" message={t(`estimate.moveIn.omissions.${omission}`)} />
      ))}
    </>
  );
}

export const ComparisonTable = memo(function ComparisonTable({
  firstDesign,
  secondDesign,
}: {
  firstDesign: Design;
  secondDesign: Design;
}) {
  const { t } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  const designs = [firstDesign, secondDesign] as const;
  const areaLabels = {
    builtAreaM2: t('estimate.areas.builtArea'),
    footprintAreaM2: t('estimate.areas.footprint'),
    plotAreaM2: t('estimate.areas.plot'),
    outdoorAreaM2: t('estimate.areas.outdoors'),
  };
  const roomRows = compareRooms(designs);
  return (
    <>
      <Section title={t('estimate.tabs.areas')}>
        <HeaderRow unit={t('common.units.m2')} designs={designs} />
        {compareAreas(designs).map(({ name, ...value }) => (
          <ComparisonRow key={name} label={areaLabels[name]} isStrong={name === 'builtAreaM2'} {...value} />
        ))}
      </Section>
      {roomRows.length > 0 && (
        <Section title={t('compare.rooms')} index={1}>
          <HeaderRow unit={t('common.units.m2')} designs={designs} />
          {roomRows.map(({ type, roomCounts, ...value }) => (
            <ComparisonRow
              key={type}
              label={t(`common.roomTypes.${type}`)}
              captions={mapPair(roomCounts, (count) => t('common.roomCount', { count }))}
              {...value}
            />
          ))}
        </Section>
      )}
      {catalog ? (
        <CostSection designs={designs} catalog={catalog} />
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('common.noPrices')} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 2 } });
