import { MathUtils } from 'three/src/math/MathUtils.js';
import { createStore } from 'zustand';

import { interpolateCameras, type SceneCamera } from '@/domain/scene/camera/sceneCamera';

type CameraUpdate = (camera: SceneCamera) => SceneCamera;

const ANIMATION_DURATION_MS = 450;

/** Holds the camera outside React, so that moving it draws a frame and renders no component. */
export function createCameraStore(initialCamera: SceneCamera) {
  const store = createStore(() => initialCamera);
  let destination = initialCamera;
  let frameId = 0;

  function stopAnimation() {
    cancelAnimationFrame(frameId);
  }

  function setCamera(update: CameraUpdate) {
    stopAnimation();
    destination = update(store.getState());
    store.setState(destination);
  }

  /** `update` applies to the end of a running animation, so that quick presses of a button add up. */
  function animateCamera(update: CameraUpdate) {
    stopAnimation();
    destination = update(destination);
    const origin = store.getState();
    const startMs = performance.now();
    const advanceAnimation = () => {
      const ratio = MathUtils.smoothstep(performance.now() - startMs, 0, ANIMATION_DURATION_MS);
      store.setState(interpolateCameras(origin, destination, ratio));
      if (ratio < 1) frameId = requestAnimationFrame(advanceAnimation);
    };
    advanceAnimation();
  }

  return { getCamera: store.getState, subscribe: store.subscribe, setCamera, animateCamera, stopAnimation };
}

export type CameraStore = ReturnType<typeof createCameraStore>;
