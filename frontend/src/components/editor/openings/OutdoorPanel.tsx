import { getLeadingEnd, getWallEndSide } from '@/domain/design/openings/wallEndSides';
import { getOutdoorAttachment } from '@/domain/design/outdoors/attachment';
import { deleteOutdoor, type OutdoorDimensions, resizeOutdoor } from '@/domain/design/outdoors/outdoorCommands';
import { getWallLength } from '@/domain/design/selectors';
import { useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { ClosingActions } from './ClosingActions';
import { NumberStepper } from '../../ui/NumberStepper';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PanelHeader } from '../PanelHeader';

/** The size and position of a terrace or balcony. The values follow a drag. */
export function OutdoorPanel({ outdoorId }: { outdoorId: string }) {
  const { t, formatFixedArea } = useLocale();
  const view = useEditorView();
  const outdoor = view.design.outdoors.find(({ id }) => id === outdoorId);
  if (!outdoor) return null;

  const { wall, offsetM, widthM, depthM } = getOutdoorAttachment(view.layout, outdoor);
  const end = getLeadingEnd(wall);
  // Converts between offsetM and the distance from `end`, in either direction.
  const convertOffset = (valueM: number) => (end === 'start' ? valueM : getWallLength(wall) - widthM - valueM);
  const submitChanges = (changes: Partial<OutdoorDimensions>) =>
    tryEdit((design) => resizeOutdoor(design, outdoorId, changes));

  return (
    <>
      <PanelHeader title={t(`common.outdoorKinds.${outdoor.kind}`)}>
        <Text variant="subheading">{formatFixedArea(outdoor.areaM2)}</Text>
      </PanelHeader>
      <Row>
        <NumberStepper
          label={t('common.width')}
          value={widthM}
          style={layoutStyles.fill}
          onSubmit={(valueM) => submitChanges({ widthM: valueM })}
        />
        <NumberStepper
          label={t('common.depth')}
          value={depthM}
          style={layoutStyles.fill}
          onSubmit={(valueM) => submitChanges({ depthM: valueM })}
        />
      </Row>
      <Row align="flex-end">
        <NumberStepper
          label={t(`openings.gaps.${getWallEndSide(wall, end)}`)}
          value={convertOffset(offsetM)}
          style={layoutStyles.fill}
          onSubmit={(valueM) => submitChanges({ offsetM: convertOffset(valueM) })}
        />
        <Row flex={1} justify="flex-end">
          <ClosingActions deleteObject={(design) => deleteOutdoor(design, outdoorId)} />
        </Row>
      </Row>
    </>
  );
}
