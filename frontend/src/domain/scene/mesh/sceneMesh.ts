import type { Appearance, Point } from '@/types/entities';

import type { MeasuredSurface } from '../../estimate/measurements';

/** In metres. x is the plan's x, y is the height above the plot, and z is the plan's y. */
export type Vector = readonly [x: number, y: number, z: number];

/** The distances to the edges that darken a face. They are linear across it, so any tessellation shades the same. */
export type EdgeDistances = readonly [start: number, end: number, bottom: number, top: number];

/** Opaque faces, by the light that they receive. */
export type LightZone = 'site' | 'exterior' | 'interior';
export type Shading = LightZone | 'reflectiveGlass' | 'clearGlass' | 'contactShadow' | 'outline';

export interface Material {
  readonly shading: Shading;
  /** Multiplies the pattern of `appearance`, if there is one. */
  readonly color: string;
  readonly appearance?: Appearance;
  /** The surface of the estimate that a tap on the face selects. */
  readonly surface?: MeasuredSurface;
}

export interface Vertex {
  readonly position: Vector;
  readonly normal: Vector;
  readonly edgeDistances?: EdgeDistances;
}

/** The triangles of one draw call. They run anticlockwise as seen from their front. */
export interface SceneMesh extends Pick<Material, 'shading' | 'appearance'> {
  /** Interleaved as in VERTEX_ATTRIBUTES. */
  readonly vertices: Float32Array;
  readonly indexes: Uint32Array;
  /** One entry for each triangle. */
  readonly surfaces: readonly (MeasuredSurface | undefined)[];
}

export const VERTEX_ATTRIBUTES = [
  { name: 'position', offset: 0, size: 3 },
  { name: 'normal', offset: 3, size: 3 },
  { name: 'tint', offset: 6, size: 3 },
  { name: 'edgeDistances', offset: 9, size: 4 },
] as const;
export const VERTEX_STRIDE = 13;

/** An edge at this distance darkens nothing. */
export const FAR_EDGE_M = 100;
export const UP: Vector = [0, 1, 0];
export const DOWN: Vector = [0, -1, 0];

export function isLightZone(shading: Shading): shading is LightZone {
  return shading === 'site' || shading === 'exterior' || shading === 'interior';
}

export function liftPoint({ x, y }: Point, heightM: number): Vector {
  return [x, heightM, y];
}

export function getPlanPoint([x, , z]: Vector): Point {
  return { x, y: z };
}
