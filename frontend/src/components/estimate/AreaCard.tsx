import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sumBy } from '@/domain/collections';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import type { AreaSection } from './areaSections';
import { RoundingNote } from './RoundingNote';
import { ShareBar } from './ShareBar';
import { DividedCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AreaCardProps {
  title: string;
  subtitle: string;
  plan?: ReactNode;
  sections: readonly AreaSection[];
  onSelect: (section: AreaSection) => void;
}

export function AreaCard({ title, subtitle, plan, sections, onSelect }: AreaCardProps) {
  const { formatFixedArea } = useLocale();
  const areasM2 = sections.map(({ areaM2 }) => areaM2);
  const maxAreaM2 = Math.max(...areasM2);
  return (
    <Column gap="xs">
      <DividedCard>
        <Row style={styles.row}>
          <Column flex={1}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="detail" color="supportingText">
              {subtitle}
            </Text>
          </Column>
          {plan}
        </Row>
        {sections.map((section) => (
          <PressableScale key={section.key} pressedScale={0.98} onPress={() => onSelect(section)} style={styles.row}>
            <IconTile icon={section.icon} colorValue={section.colorValue} size={40} />
            <Column flex={1} gap="xs">
              <Row>
                <Text variant="bodyStrong" style={layoutStyles.fill}>
                  {section.name}
                </Text>
                <Text variant="label">{formatFixedArea(section.areaM2)}</Text>
              </Row>
              <ShareBar
                height={4}
                segments={[{ value: section.areaM2, color: section.colorValue }, { value: maxAreaM2 - section.areaM2 }]}
              />
            </Column>
          </PressableScale>
        ))}
      </DividedCard>
      <RoundingNote total={sumBy(sections, ({ areaM2 }) => areaM2)} parts={areasM2} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 9 },
});
