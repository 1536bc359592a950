import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three/src/renderers/WebGLRenderer.js';

/**
 * expo-gl implements neither multisampled render targets nor sync objects, so the scene is drawn straight to the view,
 * with no post-processing and no asynchronous reads.
 */
export function createWebGlRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  // A phone has no canvas element. Given a context, three reads only the canvas's size and listens for context loss.
  const canvas: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  const renderer = new WebGLRenderer({ canvas: canvas as HTMLCanvasElement, context: gl });
  renderer.shadowMap.enabled = true;
  renderer.shadowMap.autoUpdate = false;
  renderer.debug.onShaderError = (_, program, vertexShader, fragmentShader) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    throw new Error(`A shader program failed to link: ${logs.join('\n')}`);
  };
  return renderer;
}
