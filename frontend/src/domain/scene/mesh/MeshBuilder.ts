import type { Appearance } from '@/types/entities';

import {
  type EdgeDistances,
  FAR_EDGE_M,
  type Material,
  type SceneMesh,
  type Shading,
  type Vertex,
  VERTEX_STRIDE,
} from './sceneMesh';
import { parseColor } from '../../drawing/color';

interface Batch {
  readonly shading: Shading;
  readonly appearance: Appearance | undefined;
  readonly vertices: number[];
  readonly indexes: number[];
  readonly surfaces: Material['surface'][];
}

const NO_EDGES: EdgeDistances = [FAR_EDGE_M, FAR_EDGE_M, FAR_EDGE_M, FAR_EDGE_M];

/** Merges triangles into one mesh for each shading and pattern. Colours are stored in the vertices. */
export class MeshBuilder {
  private readonly batches: Batch[] = [];

  /** Vertical faces and boxes end at the height `cutM`. */
  constructor(readonly cutM = Infinity) {}

  addTriangles(material: Material, vertices: readonly Vertex[], indexes: readonly number[]): void {
    const batch = this.getBatch(material);
    const firstIndex = batch.vertices.length / VERTEX_STRIDE;
    const [red, green, blue] = parseColor(material.color);
    for (const { position, normal, edgeDistances: edges = NO_EDGES } of vertices) {
      // Spread arguments are several times slower without a JIT.
      batch.vertices.push(position[0], position[1], position[2], normal[0], normal[1], normal[2]);
      batch.vertices.push(red / 255, green / 255, blue / 255, edges[0], edges[1], edges[2], edges[3]);
    }
    for (const index of indexes) batch.indexes.push(firstIndex + index);
    for (let index = 0; index < indexes.length; index += 3) batch.surfaces.push(material.surface);
  }

  addConvexFace(material: Material, vertices: readonly Vertex[]): void {
    const indexes: number[] = [];
    for (let index = 2; index < vertices.length; index++) indexes.push(0, index - 1, index);
    this.addTriangles(material, vertices, indexes);
  }

  /** Joins each ring to the next. The rings have equal lengths, run anticlockwise on the plan, and ascend. */
  addLoft(material: Material, rings: readonly (readonly Vertex[])[]): void {
    const vertices = rings.flat();
    const ringSize = vertices.length / rings.length;
    const indexes: number[] = [];
    for (let index = 0; index < vertices.length - ringSize; index++) {
      const nextIndex = (index + 1) % ringSize === 0 ? index + 1 - ringSize : index + 1;
      indexes.push(index, nextIndex, nextIndex + ringSize, index, nextIndex + ringSize, index + ringSize);
    }
    this.addTriangles(material, vertices, indexes);
  }

  buildMeshes(): SceneMesh[] {
    return this.batches.map((batch) => ({
      ...batch,
      vertices: new Float32Array(batch.vertices),
      indexes: new Uint32Array(batch.indexes),
    }));
  }

  private getBatch({ shading, appearance }: Material): Batch {
    let batch = this.batches.find((other) => other.shading === shading && other.appearance === appearance);
    if (!batch) {
      batch = { shading, appearance, vertices: [], indexes: [], surfaces: [] };
      this.batches.push(batch);
    }
    return batch;
  }
}
