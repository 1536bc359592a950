import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useReducer, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { ViewSize } from '@/domain/scene/camera/sceneCamera';
import type { SceneModel } from '@/domain/scene/createSceneBuilder';
import type { SceneMesh } from '@/domain/scene/mesh/sceneMesh';
import type { SceneColors } from '@/theme/sceneColors';

import type { CameraStore } from './cameraStore';
import { SceneRenderer } from './renderer/SceneRenderer';

export interface SceneContent {
  /** `size` and `colors` are fixed for the life of a GL context. */
  size: ViewSize;
  colors: SceneColors;
  model: SceneModel;
  outlineMeshes: readonly SceneMesh[];
  cameraStore: CameraStore;
}

/** GLView has no error event on a phone: when it fails, it never delivers a context. */
const CONTEXT_TIMEOUT_MS = 10_000;

/** Draws one frame after each change of the content or camera. A GL failure is thrown to the nearest error boundary. */
export function useSceneRenderer({ size, colors, model, outlineMeshes, cameraStore }: SceneContent) {
  // Android delivers a new context whenever the view returns to the screen.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [hasFrame, setHasFrame] = useState(false);
  // A layout pass reallocates the drawing buffer, which discards its picture.
  const [layoutCount, handleLayout] = useReducer((count: number) => count + 1, 0);
  const rendererRef = useRef<SceneRenderer | null>(null);

  useEffect(() => {
    if (gl) return;
    const timeoutError = new Error(`GLView created no context within ${CONTEXT_TIMEOUT_MS} ms`);
    const timeoutId = setTimeout(() => setError(timeoutError), CONTEXT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [gl]);

  useEffect(() => {
    return () => {
      rendererRef.current?.dispose();
      rendererRef.current = null;
    };
  }, [gl]);

  useEffect(() => {
    if (!gl) return;
    let frameId: number | null = null;
    const drawFrame = () => {
      frameId = null;
      try {
        rendererRef.current ??= new SceneRenderer(gl, size, colors);
        rendererRef.current.drawFrame(model, outlineMeshes, cameraStore.getCamera());
        setHasFrame(true);
      } catch (drawError) {
        setError(drawError);
      }
    };
    const requestFrame = () => {
      frameId ??= requestAnimationFrame(drawFrame);
    };
    requestFrame();
    const unsubscribe = cameraStore.subscribe(requestFrame);
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && requestFrame());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      if (frameId !== null) cancelAnimationFrame(frameId);
    };
  }, [gl, size, colors, model, outlineMeshes, cameraStore, layoutCount]);

  if (error) throw error;
  return {
    hasFrame,
    setGl,
    handleLayout,
    listHits: (left: number, top: number) => rendererRef.current?.listHits(left, top) ?? [],
  };
}
