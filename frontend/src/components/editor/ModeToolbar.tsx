import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EditorMode } from '@/domain/selection/selection';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { setMode, useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { TabBar, type TabIcons } from '../ui/TabBar';

const MODE_TABS: readonly (TabIcons & { value: EditorMode })[] = [
  { value: 'structure', icon: 'mdi:home-outline', activeIcon: 'mdi:home' },
  { value: 'walls', icon: 'mdi:wall', activeIcon: 'mdi:wall' },
  { value: 'rooms', icon: 'mdi:floor-plan', activeIcon: 'mdi:floor-plan' },
  { value: 'openings', icon: 'mdi:door-open', activeIcon: 'mdi:door-open' },
  { value: 'finishes', icon: 'mdi:format-paint', activeIcon: 'mdi:format-paint' },
  { value: 'furniture', icon: 'mdi:sofa-outline', activeIcon: 'mdi:sofa' },
];

/** Puts the mode tabs below `children`, or beside them on a phone in landscape, which has no height to spare. */
export function ModeToolbar({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  const mode = useEditorStore((state) => state.mode);
  const { bottom } = useSafeAreaInsets();
  const isRail = useIsLandscapePhone();
  return (
    <View style={[layoutStyles.fill, isRail && { flexDirection: 'row-reverse', paddingBottom: bottom }]}>
      {children}
      <TabBar
        tabs={MODE_TABS.map((tab) => ({ ...tab, label: t(`editor.modes.${tab.value}`) }))}
        value={mode}
        onChange={setMode}
        isRail={isRail}
      />
    </View>
  );
}
