import type { Opening } from '@/types/entities';

import type { FloorContext } from './floorContext';
import { addFrame, addPanel, type FrontPlane, locatePanel } from './frontPlane';
import { addArch, addDoorLeaf, addSashes, type JoineryStyle } from './joinery';
import { MATERIALS } from './materials';
import { findCatalogItem } from '../../catalog/lookup';
import type { FloorLayout } from '../../design/floorLayout';
import {
  type DoorLeaf,
  getDoorLeaves,
  getDoorMechanism,
  getInteriorSide,
  getOpeningSegment,
  getSillHeight,
} from '../../design/openings/openingGeometry';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { shadeColor } from '../../drawing/color';
import { SILL_OVERHANG_M, SURROUND_WIDTH_M } from '../../drawing/facadeDetails';
import { FRAME_WIDTH_M, getOpeningColor } from '../../drawing/fronts/drawOpeningFront';
import { insetPanel, type Panel } from '../../drawing/fronts/frontPrimitives';
import { centerInterval } from '../../geometry/interval';
import { addPoints, getDirection, offsetPoint } from '../../geometry/point';
import { getEdge } from '../../geometry/polygon';
import { getNearestPointOnSegment, getSegmentOutline, reverseSegment, type Segment } from '../../geometry/segment';
import { DOWN, type Material, UP } from '../mesh/sceneMesh';
import { addHorizontalFace, addVerticalFace } from '../mesh/solids';

const WINDOW_FRAME_DEPTH_M = 0.07;
const DOOR_FRAME_DEPTH_M = 0.13;
const SURROUND_PROJECTION_M = 0.03;
const SILL_PROJECTION_M = 0.09;

/** The centre line of `opening`, directed so that in an exterior wall the outside is on its right. */
export function getOutwardSegment(layout: FloorLayout, opening: Opening): Segment {
  const segment = getOpeningSegment(layout, opening);
  return getInteriorSide(layout) === 'right' ? reverseSegment(segment) : segment;
}

/** The four faces of the hole, through the thickness of the wall. */
function addReveals(plane: FrontPlane, material: Material, outline: Panel, thicknessM: number): void {
  const { builder } = plane;
  const { segment, heights } = locatePanel(plane, outline);
  const ring = getSegmentOutline(segment, thicknessM);
  addVerticalFace(builder, material, getEdge(ring, 1), heights);
  addVerticalFace(builder, material, getEdge(ring, 3), heights);
  addHorizontalFace(builder, material, [ring], heights[0], UP);
  addHorizontalFace(builder, material, [ring], heights[1], DOWN);
}

/** The trim around an opening on the facade, which lies `faceM` to the right of `plane`. */
function addSurround(plane: FrontPlane, outline: Panel, faceM: number, hasSill: boolean): void {
  const { widthM, heightM } = outline;
  const surround = { ...insetPanel(outline, -SURROUND_WIDTH_M), heightM: heightM + SURROUND_WIDTH_M };
  addFrame(plane, MATERIALS.trim, surround, outline, [faceM, faceM + SURROUND_PROJECTION_M]);
  if (!hasSill) return;
  const sill = { x: -SILL_OVERHANG_M, y: heightM, widthM: widthM + 2 * SILL_OVERHANG_M, heightM: SURROUND_WIDTH_M };
  addPanel(plane, MATERIALS.trim, sill, [faceM, faceM + SILL_PROJECTION_M]);
}

/** From the jamb towards the free edge. The leaf itself starts one frame width along it, where it touches the frame. */
function getLeafSegment({ hinge, openTip, closedTip }: DoorLeaf, centerLine: Segment, isOpen: boolean): Segment {
  const jamb = getNearestPointOnSegment(hinge, centerLine);
  if (!isOpen) return { start: jamb, end: getNearestPointOnSegment(closedTip, centerLine) };
  const openDirection = getDirection(hinge, openTip);
  const frameEdge = offsetPoint(jamb, getDirection(hinge, closedTip), FRAME_WIDTH_M);
  const start = offsetPoint(frameEdge, openDirection, DOOR_FRAME_DEPTH_M / 2 - FRAME_WIDTH_M);
  return { start, end: addPoints(start, openDirection) };
}

/** A door or window in its hole. Interior doors stand open in a cutaway, as they do on the plan. */
export function addOpeningMesh({ builder, catalog, layout, floorM, isCutaway }: FloorContext, opening: Opening): void {
  const { kind, widthM, heightM } = opening;
  const sillM = floorM + getSillHeight(opening);
  if (sillM >= builder.cutM) return;

  const item = findCatalogItem(catalog, opening.catalogItemId);
  const { kind: shading, thicknessM } = getLayoutWall(layout, opening.wallId);
  const segment = getOutwardSegment(layout, opening);
  const plane = { builder, segment, topM: sillM + heightM };
  const outline = { x: 0, y: 0, widthM, heightM };
  const aperture = insetPanel(outline, FRAME_WIDTH_M);
  const material = { shading, color: getOpeningColor(item?.appearance, kind) };
  const frameMaterial = { shading, color: shadeColor(material.color, -0.1) };
  const style: JoineryStyle = { key: item?.appearance?.key, material, isEntrance: kind === 'mainEntrance' };
  const mechanism = getDoorMechanism(item?.appearance, widthM);

  addReveals(plane, { ...MATERIALS.trim, shading }, outline, thicknessM);
  if (shading === 'exterior') addSurround(plane, outline, thicknessM / 2, kind === 'window');

  if (kind === 'window' || mechanism === 'sliding') {
    addFrame(plane, frameMaterial, outline, aperture, centerInterval(0, WINDOW_FRAME_DEPTH_M));
    addSashes(plane, style, aperture);
  } else if (mechanism === 'open') {
    addArch(plane, material, outline, thicknessM);
  } else {
    const doorway = { ...aperture, heightM: heightM - aperture.y };
    addFrame(plane, frameMaterial, outline, doorway, centerInterval(0, DOOR_FRAME_DEPTH_M));
    for (const leaf of getDoorLeaves(layout, opening, item)) {
      const leafSegment = getLeafSegment(leaf, segment, isCutaway && shading === 'interior');
      const leafWidthM = mechanism === 'double' ? doorway.widthM / 2 : doorway.widthM;
      addDoorLeaf({ ...plane, segment: leafSegment }, style, { ...doorway, widthM: leafWidthM });
    }
  }
}
