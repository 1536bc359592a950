import type { GroupShape, PathShape, Shape } from '@/domain/drawing/shape';

function flattenShapes(shapes: readonly Shape[]): Shape[] {
  return shapes.flatMap((shape) => (shape.kind === 'path' ? [shape] : [shape, ...flattenShapes(shape.children)]));
}

export function listPaths(shapes: readonly Shape[]): PathShape[] {
  return flattenShapes(shapes).filter((shape) => shape.kind === 'path');
}

export function listFills(shapes: readonly Shape[]): string[] {
  return listPaths(shapes).flatMap((path) => path.fill ?? []);
}

export function findGroup(shapes: readonly Shape[], key: string): GroupShape | undefined {
  return flattenShapes(shapes)
    .filter((shape) => shape.kind === 'group')
    .find((group) => group.key === key);
}
