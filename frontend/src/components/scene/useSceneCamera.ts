import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getHomeCamera } from '@/domain/scene/camera/getHomeCamera';
import { type CameraContext, type CameraMove, moveCamera } from '@/domain/scene/camera/moveCamera';
import type { Catalog } from '@/types/entities';

import { createCameraStore } from './cameraStore';

/** The camera returns home when the view or the shape of the house changes. A new finish leaves it where it is. */
export function useSceneCamera(context: CameraContext, catalog: Catalog | null) {
  const homeCamera = useMemo(() => getHomeCamera(context, catalog), [context, catalog]);
  const [cameraStore] = useState(() => createCameraStore(homeCamera));
  const transitionCamera = useReducedMotion() ? cameraStore.setCamera : cameraStore.animateCamera;

  const enterView = useEffectEvent(() => {
    if (cameraStore.getCamera() === homeCamera) return;
    // A flight into or out of a room would pass through walls.
    const isBetweenOrbits = homeCamera.distanceM > 0 && cameraStore.getCamera().distanceM > 0;
    if (isBetweenOrbits) transitionCamera(() => homeCamera);
    else cameraStore.setCamera(() => homeCamera);
  });
  const homeCameraKey = JSON.stringify(homeCamera);
  useEffect(() => enterView(), [homeCameraKey]);
  useEffect(() => cameraStore.stopAnimation, [cameraStore]);

  return {
    cameraStore,
    dragCamera: (move: CameraMove) => cameraStore.setCamera((camera) => moveCamera(camera, move, context)),
    stepCamera: (move: CameraMove) => transitionCamera((camera) => moveCamera(camera, move, context)),
    resetCamera: () => transitionCamera(() => homeCamera),
  };
}
