import { DoubleSide, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three/src/constants.js';
import { ShaderMaterial } from 'three/src/materials/ShaderMaterial.js';
import { Vector2 } from 'three/src/math/Vector2.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { UniformsLib } from 'three/src/renderers/shaders/UniformsLib.js';
import { UniformsUtils } from 'three/src/renderers/shaders/UniformsUtils.js';
import { DataTexture } from 'three/src/textures/DataTexture.js';

import { parseColor } from '@/domain/drawing/color';
import { createPatternTile } from '@/domain/drawing/patterns/createPatternTile';
import { isLightZone, type LightZone, type SceneMesh, type Shading } from '@/domain/scene/mesh/sceneMesh';
import { rasterizeTile } from '@/domain/scene/rasterizeTile';
import type { SceneExtent } from '@/domain/scene/sceneExtent';
import type { SceneColors } from '@/theme/sceneColors';
import type { Appearance } from '@/types/entities';

import * as shaders from './shaders';

const NO_PATTERN: Appearance = { key: 'plain', colors: ['#FFFFFF'] };
const ANISOTROPY = 4;

const UNLIT_FRAGMENT_SHADERS: Record<Exclude<Shading, LightZone>, string> = {
  reflectiveGlass: shaders.REFLECTIVE_GLASS_FRAGMENT_SHADER,
  clearGlass: shaders.CLEAR_GLASS_FRAGMENT_SHADER,
  contactShadow: shaders.CONTACT_SHADOW_FRAGMENT_SHADER,
  outline: shaders.OUTLINE_FRAGMENT_SHADER,
};

/** three's Color would convert the values to linear light. */
function createColorUniforms(colors: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      name,
      { value: new Vector3(...parseColor(color)).divideScalar(255) },
    ]),
  );
}

function createPatternTexture(appearance: Appearance): DataTexture {
  const { width, height, pixels } = rasterizeTile(createPatternTile(appearance));
  const texture = new DataTexture(new Uint8Array(pixels.buffer), width, height);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.anisotropy = ANISOTROPY;
  texture.needsUpdate = true;
  return texture;
}

/** Creates each material and texture of one GL context on first use. */
export class MaterialLibrary {
  readonly skyMaterial: ShaderMaterial;
  private readonly entries: { shading: Shading; appearance: Appearance; material: ShaderMaterial }[] = [];
  private readonly textures: DataTexture[] = [];
  private readonly sharedUniforms;

  constructor(private readonly colors: SceneColors) {
    const { zenith, horizon, haze, cloud, glassShade, glassHighlight } = colors;
    this.sharedUniforms = {
      ...createColorUniforms({ zenith, horizon, haze, cloud, glassShade, glassHighlight }),
      sunDirection: { value: new Vector3() },
      center: { value: new Vector2() },
      horizonRadius: { value: 1 },
    };
    this.skyMaterial = new ShaderMaterial({
      vertexShader: shaders.SKY_VERTEX_SHADER,
      fragmentShader: shaders.SKY_FRAGMENT_SHADER,
      uniforms: this.sharedUniforms,
      depthWrite: false,
    });
  }

  setEnvironment({ center, horizonRadiusM }: SceneExtent, sunDirection: Vector3): void {
    this.sharedUniforms.sunDirection.value.copy(sunDirection);
    this.sharedUniforms.center.value.copy(center);
    this.sharedUniforms.horizonRadius.value = horizonRadiusM;
  }

  getMaterial({ shading, appearance = NO_PATTERN }: SceneMesh): ShaderMaterial {
    const entry = this.entries.find((other) => other.shading === shading && other.appearance === appearance);
    if (entry) return entry.material;
    const material = isLightZone(shading)
      ? this.createLitMaterial(shading, appearance)
      : this.createUnlitMaterial(shading);
    this.entries.push({ shading, appearance, material });
    return material;
  }

  dispose(): void {
    this.skyMaterial.dispose();
    for (const { material } of this.entries) material.dispose();
    for (const texture of this.textures) texture.dispose();
  }

  private createLitMaterial(zone: LightZone, appearance: Appearance): ShaderMaterial {
    const { widthM, heightM } = createPatternTile(appearance);
    const texture = createPatternTexture(appearance);
    this.textures.push(texture);
    return new ShaderMaterial({
      vertexShader: shaders.MESH_VERTEX_SHADER,
      fragmentShader: shaders.OPAQUE_FRAGMENT_SHADER,
      lights: true,
      // With back faces alone, sunlight would leak in where walls meet floors.
      shadowSide: DoubleSide,
      uniforms: {
        ...UniformsUtils.clone(UniformsLib.lights),
        ...this.sharedUniforms,
        ...createColorUniforms({ ...this.colors[zone] }),
        pattern: { value: texture },
        patternSize: { value: new Vector2(widthM, heightM) },
      },
    });
  }

  private createUnlitMaterial(shading: Exclude<Shading, LightZone>): ShaderMaterial {
    return new ShaderMaterial({
      vertexShader: shaders.MESH_VERTEX_SHADER,
      fragmentShader: UNLIT_FRAGMENT_SHADERS[shading],
      uniforms: this.sharedUniforms,
      transparent: true,
      depthWrite: false,
      polygonOffset: shading === 'contactShadow',
      polygonOffsetUnits: -2,
    });
  }
}
