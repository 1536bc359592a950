import { useMemo } from 'react';
import { View } from 'react-native';

import { drawRoomPerspective } from '@/domain/drawing/drawRoomPerspective';
import { drawElevation } from '@/domain/drawing/elevation/drawElevation';
import type { ElevationSide } from '@/domain/drawing/elevation/elevationSides';
import { useCatalogStore } from '@/stores/catalogStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { Design, Room } from '@/types/entities';

import { PictureView } from '../plan/PictureView';

interface PreviewProps {
  design: Design;
  width: number;
  height: number;
}

export function RoomPreview({ design, room, ...size }: PreviewProps & { room: Room }) {
  const styles = useStyles();
  const catalog = useCatalogStore((state) => state.catalog);
  const picture = useMemo(() => drawRoomPerspective(design, catalog, room), [design, catalog, room]);
  return (
    <View style={[styles.frame, size]}>
      <PictureView picture={picture} {...size} />
    </View>
  );
}

export function ElevationPreview({ design, side, width, height }: PreviewProps & { side: ElevationSide }) {
  const styles = useStyles();
  const catalog = useCatalogStore((state) => state.catalog);
  const picture = useMemo(() => drawElevation(design, catalog, side), [design, catalog, side]);
  return (
    <View style={[styles.frame, styles.sky, { width, height }]}>
      <PictureView picture={picture} width={width - SPACING.sm} height={height - SPACING.sm} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.sm },
  sky: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.sky },
}));
