// This module runs in the browser. `openPictureRenderer` bundles it into a page.
import type { ExpoWebGLRenderingContext } from 'expo-gl';

import { SceneRenderer } from '@/components/scene/renderer/SceneRenderer';
import { doBoundsIntersect, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { TOLERANCE_M } from '@/domain/geometry/point';
import { getYaw, type SceneCamera } from '@/domain/scene/camera/sceneCamera';
import { createSceneBuilder, type SceneModel } from '@/domain/scene/createSceneBuilder';
import { liftPoint, type SceneMesh, VERTEX_STRIDE } from '@/domain/scene/mesh/sceneMesh';
import { SCENE_COLORS } from '@/theme/sceneColors';
import type { Catalog, Design, Plot } from '@/types/entities';

import { createCanvasContext, cropAndScale, recoverTransparency } from './canvasImages';

export interface PictureRequest {
  readonly design: Design;
  readonly catalog: Catalog;
}

/** About twice the size of a picture, so that scaling down smooths its edges. */
const FRAME_SIZE = { width: 2600, height: 1700 };
const CAMERA = { yawOffsetRad: 0.52, pitchRad: 0.33, fovRad: 0.36, distanceRatio: 4.2 };
const PICTURE_WIDTH_PX = 1080;
const WEBP_QUALITY = 0.88;

/** Drops the land and the streets, whose triangles reach past the plot. */
function clipToPlot(mesh: SceneMesh, plot: Plot): SceneMesh {
  const plotBounds = expandBounds(getBounds(plot.vertices), TOLERANCE_M);
  const isOnPlot = (vertexIndex: number) => {
    const [x = 0, heightM = 0, y = 0] = mesh.vertices.subarray(vertexIndex * VERTEX_STRIDE);
    // The crown of a palm overhangs the boundary.
    return heightM > TOLERANCE_M || doBoundsIntersect(plotBounds, getBounds([{ x, y }]));
  };
  const indexes = mesh.indexes.filter((_, index) => {
    const triangleStart = index - (index % 3);
    return mesh.indexes.subarray(triangleStart, triangleStart + 3).every(isOnPlot);
  });
  return { ...mesh, indexes };
}

function getCamera({ extent }: SceneModel): SceneCamera {
  return {
    target: liftPoint(extent.center, extent.heightM / 3),
    yawRad: getYaw(extent.frontDirection) + CAMERA.yawOffsetRad,
    pitchRad: CAMERA.pitchRad,
    fovRad: CAMERA.fovRad,
    distanceM: CAMERA.distanceRatio * extent.plotRadiusM,
  };
}

function renderFrame(model: SceneModel, backgroundColor: string): ImageData {
  const canvas = Object.assign(document.createElement('canvas'), FRAME_SIZE);
  const context = canvas.getContext('webgl2', { antialias: false, preserveDrawingBuffer: true });
  if (!context) throw new Error('The browser has no WebGL 2 context');
  const gl = Object.assign(context, { endFrameEXP() {} }) as ExpoWebGLRenderingContext;
  const sky = { zenith: backgroundColor, horizon: backgroundColor, haze: backgroundColor, cloud: backgroundColor };
  const renderer = new SceneRenderer(gl, FRAME_SIZE, { ...SCENE_COLORS.light, ...sky });
  renderer.drawFrame(model, [], getCamera(model));

  const copy = createCanvasContext(FRAME_SIZE);
  copy.drawImage(canvas, 0, 0);
  renderer.dispose();
  return copy.getImageData(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
}

/** Returns the house on its plot, as the 3D view draws it but with no background, as a WebP data URL. */
export function renderExterior({ design, catalog }: PictureRequest): string {
  const scene = createSceneBuilder()(design, catalog, { mode: 'outside', floor: 1 });
  const model = { ...scene, sceneryMeshes: scene.sceneryMeshes.map((mesh) => clipToPlot(mesh, design.plot)) };
  const image = recoverTransparency(renderFrame(model, '#000000'), renderFrame(model, '#FFFFFF'));
  return cropAndScale(image, PICTURE_WIDTH_PX).toDataURL('image/webp', WEBP_QUALITY);
}
