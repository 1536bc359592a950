import { StyleSheet, View } from 'react-native';

import { useCommittedDesign } from '@/hooks/useEditorView';
import { setFloor, setMode, useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { TotalPill } from './TotalPill';
import { FloorSwitcher } from '../canvas/FloorSwitcher';
import { BudgetBadge } from '../estimate/BudgetBadge';
import { Row } from '../ui/Stack';

/** The controls that float over the canvas in every mode. */
export function EditorControls() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  return (
    <View style={[layoutStyles.overlay, styles.controls]}>
      <Row justify="space-between" style={styles.row}>
        <FloorSwitcher design={design} floor={floor} onChange={setFloor} onManageFloors={() => setMode('structure')} />
        <TotalPill />
      </Row>
      <Row align="flex-start" justify="flex-end" style={styles.row}>
        <BudgetBadge design={design} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { pointerEvents: 'box-none' },
});
