import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PerspectiveCamera } from 'three/src/cameras/PerspectiveCamera.js';
import { BufferAttribute } from 'three/src/core/BufferAttribute.js';
import { BufferGeometry } from 'three/src/core/BufferGeometry.js';
import { InterleavedBuffer } from 'three/src/core/InterleavedBuffer.js';
import { InterleavedBufferAttribute } from 'three/src/core/InterleavedBufferAttribute.js';
import { Raycaster } from 'three/src/core/Raycaster.js';
import { PlaneGeometry } from 'three/src/geometries/PlaneGeometry.js';
import { DirectionalLight } from 'three/src/lights/DirectionalLight.js';
import { Sphere } from 'three/src/math/Sphere.js';
import { Vector2 } from 'three/src/math/Vector2.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { Mesh } from 'three/src/objects/Mesh.js';
import type { WebGLRenderer } from 'three/src/renderers/WebGLRenderer.js';
import { Scene } from 'three/src/scenes/Scene.js';

import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { getEyePosition, type SceneCamera, type ViewSize } from '@/domain/scene/camera/sceneCamera';
import type { SceneModel } from '@/domain/scene/createSceneBuilder';
import {
  isLightZone,
  liftPoint,
  type SceneMesh,
  VERTEX_ATTRIBUTES,
  VERTEX_STRIDE,
} from '@/domain/scene/mesh/sceneMesh';
import type { SceneExtent } from '@/domain/scene/sceneExtent';
import type { SceneColors } from '@/theme/sceneColors';

import { createWebGlRenderer } from './createWebGlRenderer';
import { MaterialLibrary } from './MaterialLibrary';

/** The faces of the house along a ray, nearest first. A face that takes no finish is undefined. */
export type SurfaceHits = readonly (MeasuredSurface | undefined)[];

const SHADOW_MAP_SIZE = 2048;
const SHADOW_BLUR_TEXELS = 2;
/** Covers the crowns of palms on the boundary. */
const PLOT_MARGIN_M = 2;
const MIN_NEAR_PLANE_M = 0.1;

function createGeometry({ vertices, indexes }: SceneMesh): BufferGeometry {
  const geometry = new BufferGeometry();
  const buffer = new InterleavedBuffer(vertices, VERTEX_STRIDE);
  for (const { name, size, offset } of VERTEX_ATTRIBUTES) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
  }
  geometry.setIndex(new BufferAttribute(indexes, 1));
  // A merged mesh spans the house and is never culled, so two passes over its vertices for exact bounds would be wasted.
  geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
  return geometry;
}

/** Owns everything that three allocates in one GL context. It draws only when `drawFrame` is called. */
export class SceneRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly materials: MaterialLibrary;
  private readonly sky: Mesh;
  private readonly scene = new Scene();
  private readonly camera = new PerspectiveCamera();
  private readonly sun = new DirectionalLight();
  private readonly plotSphere = new Sphere();
  private readonly objects = new Map<SceneMesh, Mesh>();
  private model: SceneModel | null = null;

  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    private readonly size: ViewSize,
    private readonly colors: SceneColors,
  ) {
    this.renderer = createWebGlRenderer(gl);
    this.materials = new MaterialLibrary(colors);
    this.sky = new Mesh(new PlaneGeometry(2, 2), this.materials.skyMaterial);
    this.sky.frustumCulled = false;
    // Drawn after the opaque meshes, the sky is shaded only where it shows.
    this.sky.renderOrder = 1;
    this.sun.castShadow = true;
    this.sun.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
    this.sun.shadow.radius = SHADOW_BLUR_TEXELS;
    this.scene.add(this.sky, this.sun, this.sun.target);
  }

  /** Uploads only the meshes that are new, and redraws the shadow map only for a new `model`. */
  drawFrame(model: SceneModel, outlineMeshes: readonly SceneMesh[], camera: SceneCamera): void {
    if (model !== this.model) this.placeSun(model.extent);
    this.model = model;
    this.syncObjects(new Set([...model.houseMeshes, ...model.sceneryMeshes, ...outlineMeshes]));
    this.placeCamera(camera, model.extent);
    this.renderer.render(this.scene, this.camera);
    this.gl.endFrameEXP();
  }

  /** What lies under a position in the last frame, in screen points. */
  listHits(left: number, top: number): SurfaceHits {
    const { width, height } = this.size;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * left) / width - 1, 1 - (2 * top) / height), this.camera);
    const hits = (this.model?.houseMeshes ?? []).flatMap((mesh) => {
      const object = this.objects.get(mesh);
      if (!object || mesh.shading === 'contactShadow' || mesh.shading === 'clearGlass') return [];
      return raycaster
        .intersectObject(object)
        .map(({ distance, faceIndex }) => ({ distance, surface: mesh.surfaces[faceIndex ?? -1] }));
    });
    return hits.sort((a, b) => a.distance - b.distance).map(({ surface }) => surface);
  }

  dispose(): void {
    this.syncObjects(new Set());
    this.sky.geometry.dispose();
    this.sun.dispose();
    this.materials.dispose();
    this.renderer.dispose();
  }

  private syncObjects(meshes: ReadonlySet<SceneMesh>): void {
    for (const [mesh, object] of this.objects) {
      if (meshes.has(mesh)) continue;
      object.removeFromParent().geometry.dispose();
      this.objects.delete(mesh);
    }
    for (const mesh of meshes) {
      if (this.objects.has(mesh)) continue;
      const object = new Mesh(createGeometry(mesh), this.materials.getMaterial(mesh));
      object.castShadow = object.receiveShadow = isLightZone(mesh.shading);
      object.renderOrder = mesh.shading === 'contactShadow' ? -1 : 0;
      object.matrixAutoUpdate = false;
      this.objects.set(mesh, object);
      this.scene.add(object);
    }
  }

  private placeSun(extent: SceneExtent): void {
    const { center, heightM, plotRadiusM, sunDirection } = extent;
    const { shadow, target, position } = this.sun;
    const radiusM = Math.hypot(plotRadiusM + PLOT_MARGIN_M, heightM / 2);
    const direction = new Vector3(...liftPoint(sunDirection, Math.tan(this.colors.sunElevationRad))).normalize();
    target.position.set(...liftPoint(center, heightM / 2));
    position.copy(target.position).addScaledVector(direction, radiusM);
    Object.assign(shadow.camera, { left: -radiusM, right: radiusM, top: radiusM, bottom: -radiusM, far: 4 * radiusM });
    shadow.camera.updateProjectionMatrix();
    // A face must clear its own depth across the whole blur, or it shadows itself.
    shadow.normalBias = ((SHADOW_BLUR_TEXELS + 1) * 2 * radiusM) / SHADOW_MAP_SIZE;
    this.plotSphere.set(target.position, radiusM);
    this.materials.setEnvironment(extent, direction);
    this.renderer.shadowMap.needsUpdate = true;
  }

  private placeCamera(sceneCamera: SceneCamera, { horizonRadiusM }: SceneExtent): void {
    const { camera } = this;
    const { yawRad, pitchRad, distanceM, fovRad } = sceneCamera;
    camera.position.set(...getEyePosition(sceneCamera));
    camera.rotation.set(-pitchRad, yawRad, 0, 'YXZ');
    camera.fov = (fovRad * 180) / Math.PI;
    camera.aspect = this.size.width / this.size.height;
    // Android may give a 16-bit depth buffer, so the near plane is as far out as the plot and the ground allow.
    const clearanceM = Math.min(this.plotSphere.distanceToPoint(camera.position), camera.position.y);
    camera.near = Math.max(MIN_NEAR_PLANE_M, distanceM * 0.06, clearanceM * 0.7);
    camera.far = distanceM + 2 * horizonRadiusM;
    camera.updateProjectionMatrix();
  }
}
