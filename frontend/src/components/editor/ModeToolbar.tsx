import type { EditorMode } from '@/domain/tools/selection';
import { useLocale } from '@/hooks/useLocale';
import { setMode, useEditorStore } from '@/stores/editorStore';

import { TabBar, type TabIcons } from '../ui/TabBar';

const MODE_TABS: readonly (TabIcons & { value: EditorMode })[] = [
  { value: 'structure', icon: 'mdi:home-outline', activeIcon: 'mdi:home' },
  { value: 'walls', icon: 'mdi:wall', activeIcon: 'mdi:wall' },
  { value: 'rooms', icon: 'mdi:floor-plan', activeIcon: 'mdi:floor-plan' },
  { value: 'openings', icon: 'mdi:door-open', activeIcon: 'mdi:door-open' },
  { value: 'finishes', icon: 'mdi:format-paint', activeIcon: 'mdi:format-paint' },
  { value: 'furniture', icon: 'mdi:sofa-outline', activeIcon: 'mdi:sofa' },
];

export function ModeToolbar() {
  const { t } = useLocale();
  const mode = useEditorStore((state) => state.mode);
  return (
    <TabBar
      tabs={MODE_TABS.map((tab) => ({ ...tab, label: t(`editor.modes.${tab.value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
}
