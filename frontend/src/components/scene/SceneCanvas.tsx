import { GLView } from 'expo-gl';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CameraMove } from '@/domain/scene/camera/moveCamera';
import { layoutStyles } from '@/theme/layoutStyles';

import type { SurfaceHits } from './renderer/SceneRenderer';
import { SceneLoading } from './SceneLoading';
import { type SceneContent, useSceneRenderer } from './useSceneRenderer';

const TAP_SLOP = 8;
const TAP_PROBE_OFFSETS = [10, -10, 22, -22];

interface SceneCanvasProps extends SceneContent {
  label: string;
  /** In a cutaway, the nearest wall may belong to another room, so a tap is taken exactly. */
  isCutaway: boolean;
  onMove: (move: CameraMove) => void;
  onTap: (hits: SurfaceHits) => void;
}

/** The GL view. One finger orbits, and two pan and zoom. three runs on the JS thread, so the gestures do too. */
export function SceneCanvas({ label, isCutaway, onMove, onTap, ...content }: SceneCanvasProps) {
  const { hasFrame, setGl, handleLayout, listHits } = useSceneRenderer(content);

  /** A tap on a slab edge or a window is meant for the wall above or below it. */
  function listHitsNear(left: number, top: number): SurfaceHits {
    const directHits = listHits(left, top);
    if (directHits.length === 0 || directHits[0]) return directHits;
    for (const offset of TAP_PROBE_OFFSETS) {
      const hits = listHits(left, top + offset);
      if (hits[0]?.kind === 'facade' || hits[0]?.kind === 'wall') return hits;
    }
    return directHits;
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ numberOfPointers, changeX, changeY }) =>
      onMove({ kind: numberOfPointers > 1 ? 'pan' : 'orbit', x: changeX, y: changeY }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onMove({ kind: 'zoom', factor: scaleChange }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => onTap(isCutaway ? listHits(x, y) : listHitsNear(x, y)));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View accessible role="img" aria-label={label} aria-busy={!hasFrame} style={[styles.canvas, content.size]}>
        <GLView style={layoutStyles.fill} onContextCreate={setGl} onLayout={handleLayout} />
        {!hasFrame && <SceneLoading />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
});
