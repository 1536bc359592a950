import { StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADII, SPACING } from '@/theme/tokens';
import type { ModelDesign } from '@/types/entities';

import { ModelPicture } from './ModelPicture';
import { ModelTotal } from './ModelTotal';
import { PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ModelCardProps {
  model: ModelDesign;
  onPress: () => void;
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={16} color="supportingText" />
      <Text variant="detail" color="supportingText">
        {text}
      </Text>
    </Row>
  );
}

export function ModelCard({ model, onPress }: ModelCardProps) {
  const { t, getName, formatArea } = useLocale();
  return (
    <PressableCard testID="model-card" onPress={onPress} style={styles.card}>
      <ModelPicture model={model} style={styles.picture} />
      <Column gap="xs" style={styles.details}>
        <Row justify="space-between" isWrapping>
          <Text variant="subheading" style={layoutStyles.shrink}>
            {getName(model)}
          </Text>
          <ModelTotal model={model} />
        </Row>
        <Row gap="none" isWrapping>
          <Fact icon="bed-outline" text={t('common.bedroomCount', { count: model.bedrooms })} />
          <Fact icon="layers-outline" text={t('common.floorCount', { count: model.floors })} />
          <Fact icon="resize-outline" text={formatArea(model.builtAreaM2)} />
        </Row>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  picture: { aspectRatio: 1.75, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  details: { padding: SPACING.lg, paddingTop: SPACING.md },
  fact: { marginEnd: SPACING.md },
});
