import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { LIGHT_PLAN_PALETTE } from '@/domain/drawing/palette';
import { useRevision } from '@/hooks/useRevision';
import { reportError } from '@/services/platform/reportError';
import { useCatalogStore } from '@/stores/catalogStore';
import { removeThumbnailJob, saveThumbnail, type ThumbnailJob, useThumbnailStore } from '@/stores/thumbnailStore';

import { PlanPreview } from '../plan/PlanPreview';

const SIDE_PT = 128;
// toDataURL takes its size in points on iOS, and in pixels elsewhere.
const CAPTURE_SIDE = Platform.OS === 'ios' ? SIDE_PT : SIDE_PT * 3;
/** toDataURL has no error callback. A job that times out is queued again when its card next appears. */
const CAPTURE_TIMEOUT_MS = 10_000;

function ThumbnailCapture({ job }: { job: ThumbnailJob }) {
  const svgRef = useRef<Svg>(null);
  const design = useRevision(job.designId, job.revisionId, reportError);

  useEffect(() => {
    const timeout = setTimeout(() => removeThumbnailJob(job), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [job]);

  function capturePng(): void {
    const size = { width: CAPTURE_SIDE, height: CAPTURE_SIDE };
    svgRef.current?.toDataURL((pngBase64) => saveThumbnail(job, pngBase64).catch(reportError), size);
  }

  if (!design) return null;
  return (
    // onLayout can come before the native view is mounted, so the capture waits for the next frame.
    <View testID="thumbnail-capture" onLayout={() => requestAnimationFrame(capturePng)} style={styles.hidden}>
      <PlanPreview svgRef={svgRef} design={design} palette={LIGHT_PLAN_PALETTE} width={SIDE_PT} height={SIDE_PT} />
    </View>
  );
}

/** Renders the queued thumbnails to PNG, one at a time, and never while another screen needs the frames. */
export function ThumbnailRenderer() {
  const isFocused = useIsFocused();
  const hasCatalog = useCatalogStore((state) => state.catalog !== null);
  const job = useThumbnailStore((state) => state.queue[0]);
  return isFocused && hasCatalog && job ? <ThumbnailCapture key={job.revisionId} job={job} /> : null;
}

const styles = StyleSheet.create({
  // Android captures a view only after drawing it once, which an off-screen view may never be.
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
