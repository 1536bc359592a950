import type { CommandResult } from '@/domain/design/commandResult';
import type { FloorLayout } from '@/domain/design/floorLayout';
import { getResizingSides, resizeRoom } from '@/domain/design/rooms/resizeRoom';
import { getRoomRectangle, getRoomSides, type RoomSide } from '@/domain/design/rooms/roomSides';
import { getDotProduct } from '@/domain/geometry/point';
import { findSelectedRegion } from '@/domain/selection/selectionOutline';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit, useEditorStore } from '@/stores/editorStore';
import { useRoomModeStore } from '@/stores/roomModeStore';

export interface RoomDimension {
  readonly label: string;
  /** The side whose length this is. */
  readonly side: RoomSide;
  /** The side that moves when the length is typed, and the one that the customer can choose instead. */
  readonly movingSide?: RoomSide;
  readonly otherSide?: RoomSide;
  readonly onSubmit: (lengthM: number) => CommandResult;
}

/** The selected room's sides and typed dimensions: width and depth for a rectangle, and otherwise one for each side. */
export function useRoomDimensions(layout: FloorLayout) {
  const { t } = useLocale();
  const selection = useEditorStore((state) => state.selection);
  const movingSideNormals = useRoomModeStore((state) => state.movingSideNormals);
  const region = findSelectedRegion(layout, selection);
  const room = region?.room;
  if (!region || !room) return { sides: [], dimensions: [], isRectangle: false };

  const isChosen = (side: RoomSide) =>
    movingSideNormals.some((normal) => getDotProduct(normal, side.outwardNormal) > Math.SQRT1_2);
  const createDimension = (label: string, side: RoomSide): RoomDimension => {
    const resizingSides = getResizingSides(layout, region, side.index);
    const movingSide = resizingSides.find(isChosen) ?? resizingSides[0];
    return {
      label,
      side,
      movingSide,
      otherSide: resizingSides.find((candidate) => candidate !== movingSide),
      onSubmit: (lengthM) => tryEdit((design) => resizeRoom(design, room.id, side.index, lengthM, movingSide?.index)),
    };
  };

  const sides = getRoomSides(layout, region);
  const rectangle = getRoomRectangle(layout, region);
  // A dimension beside an exterior wall lies outside the house, where it covers nothing.
  const dimensions = rectangle
    ? [
        createDimension(t('common.width'), rectangle.bottom.isMovable ? rectangle.top : rectangle.bottom),
        createDimension(t('common.depth'), rectangle.right.isMovable ? rectangle.left : rectangle.right),
      ]
    : sides.map((side) => createDimension(t('rooms.sideLength'), side));
  return { sides, dimensions, isRectangle: rectangle !== null };
}
