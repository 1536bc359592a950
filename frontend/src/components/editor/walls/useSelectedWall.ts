import { getWallSegment } from '@/domain/design/selectors';
import { setWallClearance } from '@/domain/design/walls/setWallClearance';
import { setWallLength } from '@/domain/design/walls/setWallLength';
import { getWallClearances, getWallSpan } from '@/domain/design/walls/wallMeasures';
import { subtractPoints } from '@/domain/geometry/point';
import { getScreenSide } from '@/domain/geometry/screenSide';
import {
  getNearestPointOnSegment,
  getPointAtOffset,
  getSegmentLength,
  getSegmentMidpoint,
} from '@/domain/geometry/segment';
import { findSelectedPartition } from '@/domain/tools/walls/moveWallTool';
import { useCommittedLayout } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit, useEditorStore } from '@/stores/editorStore';

/** The selected partition with its typed dimensions, which the panel and the plan both offer. */
export function useSelectedWall() {
  const { t } = useLocale();
  const layout = useCommittedLayout();
  const selection = useEditorStore((state) => state.selection);
  const wall = findSelectedPartition(layout, selection);
  if (!wall || selection?.kind !== 'wall') return null;

  const segment = getWallSegment(wall);
  const point = selection.point
    ? getNearestPointOnSegment(selection.point, segment)
    : getPointAtOffset(segment, getSegmentLength(segment) / 4);
  const length = {
    segment,
    label: t('walls.wallLength'),
    onSubmit: (lengthM: number) => tryEdit((design) => setWallLength(design, wall.id, lengthM)),
  };

  const clearanceSegments = getWallClearances(layout, wall, point);
  const clearances = (['left', 'right'] as const).flatMap((side) => {
    const clearance = clearanceSegments[side];
    if (!clearance) return [];
    const screenSide = getScreenSide(subtractPoints(getSegmentMidpoint(clearance), point));
    return {
      segment: clearance,
      screenSide,
      label: t(`walls.clearances.${screenSide}`),
      onSubmit: (distanceM: number) => tryEdit((design) => setWallClearance(design, wall.id, side, distanceM, point)),
    };
  });
  return { wall, point, span: getWallSpan(layout, wall, point), length, clearances };
}
