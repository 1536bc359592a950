import { StyleSheet, View } from 'react-native';

import { useCommittedDesign } from '@/hooks/useEditorView';
import { setFloor, setMode, useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { TotalPill } from './TotalPill';
import { FloorSwitcher } from '../canvas/FloorSwitcher';
import { BudgetBadge } from '../estimate/BudgetBadge';
import { ReviewButton } from '../review/ReviewButton';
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
      <Row justify="space-between" style={styles.row}>
        <ReviewButton design={design} />
        <BudgetBadge design={design} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { pointerEvents: 'box-none' },
});
