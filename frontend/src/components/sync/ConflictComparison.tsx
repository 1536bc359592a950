import { useState } from 'react';

import { listDifferences } from '@/domain/compare/listDifferences';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { getBounds, getBoundsPolygon } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { useRevision } from '@/hooks/useRevision';
import type { DesignSummary } from '@/stores/designsStore';
import { showStorageError } from '@/stores/storageErrors';

import { ConflictVersion, DeletedVersion } from './ConflictVersion';
import { FloorTabs } from '../plan/FloorTabs';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ConflictComparisonProps {
  summary: DesignSummary;
  conflict: NonNullable<DesignSummary['conflict']>;
}

/** This phone's version beside the server's, on the same floor and at the same scale. */
export function ConflictComparison({ summary, conflict }: ConflictComparisonProps) {
  const { t } = useLocale();
  const [floor, setFloor] = useState(1);
  const serverRevision = conflict.kind === 'edited' ? conflict.revision : null;
  const localDesign = useRevision(summary.id, summary.revisionId, showStorageError);
  const serverDesign = useRevision(summary.id, serverRevision?.id ?? null, showStorageError);

  const loadedDesigns = [localDesign, serverDesign].filter((design) => design !== null);
  const bounds = getBounds(loadedDesigns.flatMap((design) => getBoundsPolygon(getPlanBounds(design))));
  const localLeadMs = serverRevision ? Date.parse(summary.updatedAt) - Date.parse(serverRevision.updatedAt) : 0;
  const differences = localDesign && serverDesign ? listDifferences(localDesign, serverDesign) : [];
  const partNames = differences.map((part) => t(`sync.conflict.parts.${part}`));
  const floorCount = Math.max(summary.floors, serverRevision?.floors ?? 1);

  return (
    <>
      <Row gap="md" align="stretch">
        <ConflictVersion
          title={t('sync.conflict.mine')}
          revision={summary}
          design={localDesign}
          isNewer={localLeadMs > 0}
          floor={floor}
          bounds={bounds}
        />
        {conflict.kind === 'edited' ? (
          <ConflictVersion
            title={t('sync.conflict.server')}
            revision={conflict.revision}
            design={serverDesign}
            isNewer={localLeadMs < 0}
            floor={floor}
            bounds={bounds}
          />
        ) : (
          <DeletedVersion title={t('sync.conflict.server')} deletedAt={conflict.deletedAt} />
        )}
      </Row>
      {partNames.length > 0 && (
        <Text variant="detail">
          {t('sync.conflict.differences', { parts: partNames.join(t('estimate.listSeparator')) })}
        </Text>
      )}
      <FloorTabs floorCount={floorCount} floor={floor} onChange={setFloor} />
    </>
  );
}
