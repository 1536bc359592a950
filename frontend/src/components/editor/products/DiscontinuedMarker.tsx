import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS } from '@/theme/tokens';
import type { Point } from '@/types/entities';

import { PlanAnchor } from '../../canvas/PlanAnchor';
import { Icon } from '../../ui/Icon';

/** Marks a discontinued product on the plan. */
export function DiscontinuedMarker({ point }: { point: Point }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <PlanAnchor point={point}>
      <View accessible role="img" aria-label={t('common.discontinued')} style={styles.disc}>
        <Icon name="alert" size={14} color="warning" />
      </View>
    </PlanAnchor>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
    boxShadow: SHADOWS.floating,
  },
}));
