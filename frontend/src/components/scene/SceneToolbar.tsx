import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraMove } from '@/domain/scene/camera/moveCamera';
import { useLocale } from '@/hooks/useLocale';

import { CameraButtons } from './CameraButtons';
import { TotalPill } from '../editor/TotalPill';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

interface SceneToolbarProps {
  /** Shows the running total of the open design. */
  hasTotal: boolean;
  onMove: (move: CameraMove) => void;
  onReset: () => void;
}

export function SceneToolbar({ hasTotal, onMove, onReset }: SceneToolbarProps) {
  const { t } = useLocale();
  const [hasCameraButtons, setHasCameraButtons] = useState(false);
  return (
    <Column gap="sm" style={styles.container}>
      <Row justify="space-between" style={styles.container}>
        <Row>
          <IconButton icon="scan-outline" label={t('scene.resetCamera')} variant="floating" onPress={onReset} />
          <IconButton
            icon="move"
            label={t(hasCameraButtons ? 'scene.hideCameraButtons' : 'scene.showCameraButtons')}
            variant="floating"
            color={hasCameraButtons ? 'accent' : 'text'}
            onPress={() => setHasCameraButtons(!hasCameraButtons)}
          />
        </Row>
        {hasTotal && <TotalPill />}
      </Row>
      <Row style={styles.container}>{hasCameraButtons && <CameraButtons onMove={onMove} />}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
