import type { Point } from '@/types/entities';

import { addDecal, addFrame, addPanel, type FrontPlane, locatePanel } from './frontPlane';
import { MATERIALS } from './materials';
import { createRange } from '../../collections';
import { shadeColor } from '../../drawing/color';
import { createHandle, getHandleColor, listLeafLayers } from '../../drawing/fronts/doorFronts';
import { getDiamond, getPanelPolygon, insetPanel, type Panel } from '../../drawing/fronts/frontPrimitives';
import { layOutSashes } from '../../drawing/fronts/windowFronts';
import { centerInterval } from '../../geometry/interval';
import { getEdges } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentOutline, offsetSegment, reverseSegment } from '../../geometry/segment';
import { DOWN, liftPoint, type Material } from '../mesh/sceneMesh';
import { addVerticalFace } from '../mesh/solids';

export interface JoineryStyle {
  /** The `key` of the catalogue item's appearance. */
  readonly key: string | undefined;
  readonly material: Material;
  readonly isEntrance: boolean;
}

const LEAF_THICKNESS_M = 0.04;
const LAYER_THICKNESS_M = 0.004;
const GROOVE_WIDTH_M = 0.006;
const HANDLE_DEPTH_M = 0.13;
const LATTICE_BAR_WIDTH_M = 0.03;
const ARCH_SEGMENT_COUNT = 12;

function getRectangle(panel: Panel) {
  return getPanelPolygon(panel, [0, 1, 1, 0], [0, 0, 1, 1]);
}

/** The glazed sashes of a window or sliding door. In an exterior wall, the outside is on the right of `plane`. */
export function addSashes(plane: FrontPlane, { key, material }: JoineryStyle, aperture: Panel): void {
  const { frames, latticeCells } = layOutSashes(key, aperture);
  for (const { outer, inner } of frames) addFrame(plane, material, outer, inner, centerInterval(0, LEAF_THICKNESS_M));
  for (const bar of latticeCells.map(getDiamond).flatMap(getEdges)) {
    addDecal(plane, material, getSegmentOutline(bar, LATTICE_BAR_WIDTH_M), LEAF_THICKNESS_M / 3);
  }
  const { segment, heights } = locatePanel(plane, aperture);
  const outerGlass = material.shading === 'exterior' ? MATERIALS.reflectiveGlass : MATERIALS.clearGlass;
  addVerticalFace(plane.builder, outerGlass, segment, heights);
  addVerticalFace(plane.builder, MATERIALS.clearGlass, reverseSegment(segment), heights);
}

/** The hinge is at the start of `leaf`. */
export function addDoorLeaf(plane: FrontPlane, { key, material, isEntrance }: JoineryStyle, leaf: Panel): void {
  addPanel(plane, material, leaf, centerInterval(0, LEAF_THICKNESS_M));
  listLeafLayers(key, leaf, material.color).forEach((layer, index) => {
    const distanceM = LEAF_THICKNESS_M / 2 + (index + 1) * LAYER_THICKNESS_M;
    const layerMaterial = { ...material, color: layer.color };
    if (layer.kind === 'inlay') {
      for (const polygon of layer.polygons) addDecal(plane, layerMaterial, polygon, distanceM);
      return;
    }
    const grooveMaterial = { ...material, color: shadeColor(layer.color, -0.3) };
    for (const panel of layer.panels) {
      addDecal(plane, grooveMaterial, getRectangle(panel), distanceM - LAYER_THICKNESS_M / 2);
      addDecal(plane, layerMaterial, getRectangle(insetPanel(panel, GROOVE_WIDTH_M)), distanceM);
    }
  });
  const handleMaterial = { ...material, color: getHandleColor(isEntrance) };
  addPanel(plane, handleMaterial, createHandle(leaf, true, isEntrance), centerInterval(0, HANDLE_DEPTH_M));
}

/** Fills the top corners of `outline` to leave a round arch through a wall of `thicknessM`. */
export function addArch(plane: FrontPlane, material: Material, outline: Panel, thicknessM: number): void {
  const { builder, segment, topM } = plane;
  if (topM > builder.cutM) return;
  const radiusM = outline.widthM / 2;
  const riseM = Math.min(radiusM, outline.heightM / 3);
  const curve = createRange(ARCH_SEGMENT_COUNT + 1).map((index) => {
    const angleRad = (index / ARCH_SEGMENT_COUNT) * Math.PI;
    return { x: radiusM * (1 - Math.cos(angleRad)), y: riseM * (1.05 - Math.sin(angleRad)) };
  });
  const createSoffitVertex = ({ x, y }: Point, side: 1 | -1) => ({
    position: liftPoint(getPointAtOffset(offsetSegment(segment, (side * thicknessM) / 2), x), topM - y),
    normal: DOWN,
  });
  const soffitMaterial = { ...material, color: shadeColor(material.color, -0.1) };
  for (const { start, end } of getEdges(curve).slice(0, -1)) {
    addDecal(plane, material, [start, end, { x: end.x, y: 0 }, { x: start.x, y: 0 }], thicknessM / 2);
    builder.addConvexFace(soffitMaterial, [
      createSoffitVertex(start, -1),
      createSoffitVertex(end, -1),
      createSoffitVertex(end, 1),
      createSoffitVertex(start, 1),
    ]);
  }
}
