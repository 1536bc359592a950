import { EXTERIOR_WALL_THICKNESS_M } from '@/domain/design/constants';
import type { RoomSide } from '@/domain/design/rooms/roomSides';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { tracePolygons } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { getCrossProduct, offsetPoint } from '@/domain/geometry/point';
import { getSegmentDirection, getSegmentMidpoint } from '@/domain/geometry/segment';
import { useCommittedLayout, useEditorView, useHasPreview } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import { useTheme } from '@/theme/theme';
import type { Point } from '@/types/entities';

import { useChangedRooms } from './useChangedRooms';
import { useRoomDimensions } from './useRoomDimensions';
import { useCanvas } from '../../canvas/canvasContext';
import { CanvasShapes } from '../../canvas/CanvasShapes';
import { type DimensionItem, DimensionList } from '../../canvas/DimensionList';
import { Handle } from '../../canvas/Handle';
import { OverallDimensionLines, OverallDimensions } from '../../canvas/OverallDimensions';
import { LiveRoomLabels } from '../LiveRoomLabels';

/** A shorter side of an irregular room shows no pill or handle until the customer zooms in. */
const MIN_SIDE_LENGTH = 24;

/** The shift, in points, that puts a side's dimension outside the room, clear of its wall and its handle. */
function getDimensionOffset({ segment, outwardNormal, isMovable }: RoomSide, pointsPerMeter: number): number {
  const pillRadius = 13 + 10 * Math.abs(outwardNormal.x);
  const gap = isMovable ? 12 : EXTERIOR_WALL_THICKNESS_M * pointsPerMeter + 4;
  return Math.sign(getCrossProduct(getSegmentDirection(segment), outwardNormal)) * (gap + pillRadius);
}

function SelectedRoomDrawing() {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const { dimensions, isRectangle } = useRoomDimensions(useCommittedLayout());
  const changedOutlines = useChangedRooms().map((room) => room.polygon);
  const lines = isRectangle
    ? dimensions.map(({ side }) =>
        drawDimensionLine(side.segment, colors.selection, pointsPerMeter, getDimensionOffset(side, pointsPerMeter)),
      )
    : [];
  return (
    <CanvasShapes
      shapes={[
        createPath(tracePolygons(changedOutlines), { stroke: colors.selection, strokeWidthPt: 2, dashPt: [5, 4] }),
        ...lines,
      ]}
    />
  );
}

function hasHandle({ isMovable, lengthM }: RoomSide, pointsPerMeter: number): boolean {
  return isMovable && lengthM * pointsPerMeter >= MIN_SIDE_LENGTH;
}

function SelectedRoomDimensions() {
  const { pointsPerMeter } = useCanvas();
  const { sides, dimensions, isRectangle } = useRoomDimensions(useCommittedLayout());
  const items = [...dimensions]
    .sort((a, b) => b.side.lengthM - a.side.lengthM)
    .map(({ side, label, onSubmit }): DimensionItem => ({
      id: String(side.index),
      segment: side.segment,
      offsets: [getDimensionOffset(side, pointsPerMeter)],
      minLength: isRectangle ? 0 : MIN_SIDE_LENGTH,
      variant: 'accent',
      input: { label, onSubmit },
    }));
  const handles = sides
    .filter((side) => !isRectangle && hasHandle(side, pointsPerMeter))
    .map(({ segment }) => getSegmentMidpoint(segment));
  return <DimensionList items={items} handles={handles} />;
}

function SelectedRoomHandles() {
  const { pointsPerMeter } = useCanvas();
  const { sides, dimensions, isRectangle } = useRoomDimensions(useEditorView().layout);
  return sides
    .filter((side) => hasHandle(side, pointsPerMeter))
    .map(({ index, segment }) => (
      <Handle
        key={index}
        point={getSegmentMidpoint(segment)}
        isActive={isRectangle && dimensions.some(({ movingSide }) => movingSide?.index === index)}
      />
    ));
}

function usePillPoints(): Point[] {
  const { pointsPerMeter } = useCanvas();
  return useRoomDimensions(useCommittedLayout()).dimensions.map(({ side }) =>
    offsetPoint(
      getSegmentMidpoint(side.segment),
      side.outwardNormal,
      Math.abs(getDimensionOffset(side, pointsPerMeter)) / pointsPerMeter,
    ),
  );
}

function useIsRoomSelected(): boolean {
  return useEditorStore((state) => state.selection?.kind === 'room');
}

export function RoomDrawing() {
  const { footprint } = useCommittedLayout();
  const hasPreview = useHasPreview();
  return useIsRoomSelected() ? !hasPreview && <SelectedRoomDrawing /> : <OverallDimensionLines outline={footprint} />;
}

export function RoomAnnotations() {
  const { footprint } = useCommittedLayout();
  const hasPreview = useHasPreview();
  const isRoomSelected = useIsRoomSelected();
  const pillPoints = usePillPoints();
  return (
    <>
      <LiveRoomLabels isTapInvited pillPoints={pillPoints} />
      {isRoomSelected ? <SelectedRoomHandles /> : <OverallDimensions outline={footprint} />}
      {!hasPreview && <SelectedRoomDimensions />}
    </>
  );
}
