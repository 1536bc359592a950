import { StyleSheet } from 'react-native';

import { getScreenSide } from '@/domain/geometry/screenSide';
import { useLocale } from '@/hooks/useLocale';
import { chooseMovingSide } from '@/stores/roomModeStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import type { RoomDimension } from './useRoomDimensions';
import { Icon } from '../../ui/Icon';
import { NumberStepper } from '../../ui/NumberStepper';
import { PressableScale } from '../../ui/PressableScale';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A room's width or depth, over the choice of the wall that moves for it. */
export function RoomSizeField({
  dimension: { label, side, movingSide, otherSide, onSubmit },
}: {
  dimension: RoomDimension;
}) {
  const { t } = useLocale();
  const description = movingSide
    ? t(`rooms.movingWalls.${getScreenSide(movingSide.outwardNormal)}`)
    : t('rooms.exteriorOnly');
  return (
    <Column flex={1}>
      <NumberStepper label={label} value={side.lengthM} onSubmit={onSubmit} />
      {otherSide ? (
        <PressableScale
          accessibilityHint={t('rooms.switchMovingWall')}
          hitSlop={{ bottom: SPACING.md }}
          onPress={() => chooseMovingSide(otherSide.outwardNormal)}
          style={styles.description}
        >
          <Icon name="swap-horizontal" size={16} color="accent" />
          <Text variant="captionStrong" color="accent" style={layoutStyles.shrink}>
            {description}
          </Text>
        </PressableScale>
      ) : (
        <Row style={styles.description}>
          <Text variant="caption" color="supportingText" style={layoutStyles.shrink}>
            {description}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  description: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
});
