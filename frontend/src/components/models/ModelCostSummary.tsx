import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADII, SPACING } from '@/theme/tokens';
import type { Catalog, ModelDesign } from '@/types/entities';

import { ModelPicture } from './ModelPicture';
import { ModelTotal } from './ModelTotal';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function MoveInRow({ model, catalog }: { model: ModelDesign; catalog: Catalog }) {
  const { t, formatMoney } = useLocale();
  const { amount, omissions } = calculateMoveInCost(model.payload, catalog);
  return (
    <Row>
      <Icon name="key-outline" size={18} color="supportingText" />
      <Text variant="detail" color="supportingText" style={layoutStyles.fill}>
        {t(omissions.length > 0 ? 'estimate.moveIn.atLeast' : 'estimate.moveIn.about')}
      </Text>
      <Text variant="bodyStrong">{formatMoney(amount, catalog.priceList.currency)}</Text>
    </Row>
  );
}

/** The base and move-in costs. A tap opens the model's areas, quantities and cost. */
export function ModelCostSummary({ model }: { model: ModelDesign }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const catalog = useCatalogStore((state) => state.catalog);
  return (
    <PressableScale
      pressedScale={0.98}
      onPress={() => navigation.navigate('Estimate', { modelId: model.id })}
      style={styles.summary}
    >
      <Row gap="md">
        <ModelPicture model={model} style={styles.picture} />
        <Column flex={1}>
          <Text variant="detail" color="supportingText">
            {t(catalog ? 'models.baseCost' : 'common.noPrices')}
          </Text>
          <ModelTotal model={model} />
        </Column>
        <Icon name="chevron-forward" size={18} color="supportingText" />
      </Row>
      {catalog && <Divider />}
      {catalog && <MoveInRow model={model} catalog={catalog} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  picture: { width: 92, height: 64, borderRadius: RADII.control },
});
