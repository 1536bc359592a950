import { StyleSheet, View } from 'react-native';

import { useCommittedDesign } from '@/hooks/useEditorView';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { EditorFloorSwitcher } from './EditorFloorSwitcher';
import { TotalPill } from './TotalPill';
import { ReviewButton } from '../review/ReviewButton';
import { Row } from '../ui/Stack';

/** The controls that float over the canvas in every mode. A phone in landscape has the first row in its header. */
export function EditorControls() {
  const design = useCommittedDesign();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <View style={[layoutStyles.overlay, styles.controls]}>
      {!isLandscapePhone && (
        <Row justify="space-between" style={styles.row}>
          <EditorFloorSwitcher />
          <TotalPill />
        </Row>
      )}
      <Row style={styles.row}>
        <ReviewButton design={design} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { pointerEvents: 'box-none' },
});
