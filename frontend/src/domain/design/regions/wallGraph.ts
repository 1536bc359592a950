import type { Point } from '@/types/entities';

import { getLineDistance, getLineOffset, JUNCTION_TOLERANCE_M, type WallLine } from './wallLines';
import type { Bounds } from '../../geometry/bounds';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { offsetPoint } from '../../geometry/point';
import { areParallel } from '../walls/limits';

/** A junction or a free end. */
export interface GraphNode {
  /** The half-edges that leave the node. */
  readonly edges: HalfEdge[];
  /** Union-find link to the node that this one was merged into. */
  parent: GraphNode | null;
}

/** One direction of a span, which is the part of a wall between two nodes. Its face lies on its right. */
export class HalfEdge {
  twin: HalfEdge = this;
  next: HalfEdge = this;
  previous: HalfEdge = this;
  /** True when the face on the right is an exterior wall, not floor. */
  isOutside = false;

  constructor(
    readonly line: WallLine,
    readonly origin: GraphNode,
    /** Lies exactly on `line`, so it can differ by the junction tolerance between the half-edges of one node. */
    readonly start: Point,
    readonly direction: Point,
    readonly angleRad: number,
  ) {}
}

/** The planar graph of one floor's wall lines. */
export interface WallGraph {
  readonly lines: readonly WallLine[];
  /** For each line, its half-edges that run from its start to its end, in that order. */
  readonly spansByLine: readonly (readonly HalfEdge[])[];
}

interface Station {
  readonly offsetM: number;
  readonly node: GraphNode;
}

/** A line with the nodes that have been found on it. */
interface NodedLine {
  readonly line: WallLine;
  readonly bounds: Bounds;
  readonly startNode: GraphNode;
  readonly endNode: GraphNode;
  readonly stations: Station[];
}

const FULL_TURN_RAD = 2 * Math.PI;

function createNode(): GraphNode {
  return { edges: [], parent: null };
}

function findRoot(node: GraphNode): GraphNode {
  return node.parent ? findRoot(node.parent) : node;
}

function createNodedLine(line: WallLine): NodedLine {
  const startNode = createNode();
  const endNode = createNode();
  const stations = [
    { offsetM: 0, node: startNode },
    { offsetM: line.lengthM, node: endNode },
  ];
  return { line, bounds: line.bounds, startNode, endNode, stations };
}

/** Adds `node` to `host` if `point` lies on it, and returns whether it does. */
function attachEndpoint(host: NodedLine, point: Point, distanceM: number, node: GraphNode): boolean {
  if (distanceM > JUNCTION_TOLERANCE_M || distanceM < -JUNCTION_TOLERANCE_M) return false;
  const offsetM = getLineOffset(host.line, point);
  if (offsetM < -JUNCTION_TOLERANCE_M || offsetM > host.line.lengthM + JUNCTION_TOLERANCE_M) return false;
  host.stations.push({ offsetM, node });
  return true;
}

function addJunction(a: NodedLine, b: NodedLine): void {
  const startA = getLineDistance(b.line, a.line.start);
  const endA = getLineDistance(b.line, a.line.end);
  const startB = getLineDistance(a.line, b.line.start);
  const endB = getLineDistance(a.line, b.line.end);
  const touches = [
    attachEndpoint(b, a.line.start, startA, a.startNode),
    attachEndpoint(b, a.line.end, endA, a.endNode),
    attachEndpoint(a, b.line.start, startB, b.startNode),
    attachEndpoint(a, b.line.end, endB, b.endNode),
  ];
  if (touches.includes(true) || !(startA * endA < 0 && startB * endB < 0)) return;
  const node = createNode();
  a.stations.push({ offsetM: (a.line.lengthM * startA) / (startA - endA), node });
  b.stations.push({ offsetM: (b.line.lengthM * startB) / (startB - endB), node });
}

function mergeCoincidentNodes({ stations }: NodedLine): void {
  stations.sort((a, b) => a.offsetM - b.offsetM);
  let previous: Station | undefined;
  for (const station of stations) {
    if (previous && station.offsetM - previous.offsetM <= JUNCTION_TOLERANCE_M) {
      const root = findRoot(station.node);
      const previousRoot = findRoot(previous.node);
      if (root !== previousRoot) root.parent = previousRoot;
    }
    previous = station;
  }
}

function linkEdges(edge: HalfEdge, next: HalfEdge): void {
  edge.next = next;
  next.previous = edge;
}

/** Adds `edge` to its origin, and links the faces on both sides of it. */
function linkAtOrigin(edge: HalfEdge): void {
  const { edges } = edge.origin;
  let nextAnticlockwise = edge;
  let minTurnRad = Infinity;
  edges.forEach((other) => {
    const turnRad = edge.angleRad - other.angleRad + (other.angleRad > edge.angleRad ? FULL_TURN_RAD : 0);
    if (turnRad < minTurnRad) {
      minTurnRad = turnRad;
      nextAnticlockwise = other;
    }
  });
  edges.push(edge);
  if (nextAnticlockwise !== edge) linkEdges(nextAnticlockwise.previous, edge);
  linkEdges(edge.twin, nextAnticlockwise);
}

function createSpans({ line, stations }: NodedLine): HalfEdge[] {
  const { direction, outerSide } = line;
  const reverseDirection = { x: -direction.x, y: -direction.y };
  const angleRad = Math.atan2(direction.y, direction.x);
  const reverseAngleRad = angleRad > 0 ? angleRad - Math.PI : angleRad + Math.PI;

  const spans: HalfEdge[] = [];
  let origin: GraphNode | undefined;
  let start = line.start;
  for (const station of stations) {
    const target = findRoot(station.node);
    if (origin && target !== origin) {
      const end = offsetPoint(line.start, direction, station.offsetM);
      // Lines that join the same two nodes share a span, which keeps the graph planar.
      let span = origin.edges.find((edge) => edge.twin.origin === target);
      if (!span) {
        span = new HalfEdge(line, origin, start, direction, angleRad);
        span.twin = new HalfEdge(line, target, end, reverseDirection, reverseAngleRad);
        span.twin.twin = span;
        linkAtOrigin(span);
        linkAtOrigin(span.twin);
      }
      if (outerSide) (outerSide === 'right' ? span : span.twin).isOutside = true;
      // Lines at an angle share a span only between junctions that are millimetres apart.
      if (span.line === line || areParallel(span.direction, direction)) spans.push(span);
      start = end;
    }
    origin = target;
  }
  return spans;
}

export function buildWallGraph(lines: readonly WallLine[]): WallGraph {
  const nodedLines = lines.map(createNodedLine);
  forEachNearbyPair(nodedLines, JUNCTION_TOLERANCE_M, addJunction);
  nodedLines.forEach(mergeCoincidentNodes);
  return { lines, spansByLine: nodedLines.map(createSpans) };
}
