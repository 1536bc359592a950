import { useState } from 'react';

import { ROOM_TYPE_COLORS } from '@/domain/drawing/palette';
import { ROOM_TEMPLATES, type RoomTemplate } from '@/domain/tools/rooms/addRoomTool';
import { useLocale } from '@/hooks/useLocale';
import { setSelection } from '@/stores/editorStore';
import { setRoomTemplate } from '@/stores/roomModeStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { NumberStepper } from '../../ui/NumberStepper';
import { PressableScale } from '../../ui/PressableScale';
import { ROOM_TYPE_ICONS } from '../../ui/roomTypeIcons';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PanelHeader } from '../PanelHeader';

export function AddRoomButton({ isIconOnly }: { isIconOnly?: boolean }) {
  const styles = useStyles();
  const { t, formatSize } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const chooseTemplate = (template: RoomTemplate) => {
    setSelection(null);
    setRoomTemplate(template);
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton
          label={t('rooms.addRoom')}
          icon="mdi:shape-square-plus"
          variant="inset"
          color="accent"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          label={t('rooms.addRoom')}
          icon="mdi:shape-square-plus"
          variant="tinted"
          isCompact
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isOpen={isOpen} title={t('rooms.addRoom')} onClose={() => setIsOpen(false)}>
        <Row isWrapping align="stretch">
          {ROOM_TEMPLATES.map((template) => (
            <PressableScale key={template.type} onPress={() => chooseTemplate(template)} style={styles.template}>
              <IconTile icon={ROOM_TYPE_ICONS[template.type]} colorValue={ROOM_TYPE_COLORS[template.type]} size={40} />
              <Column flex={1}>
                <Text variant="label">{t(`common.roomTypes.${template.type}`)}</Text>
                <Text variant="caption" color="supportingText">
                  {formatSize(template.widthM, template.depthM)}
                </Text>
              </Column>
            </PressableScale>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

/** The panel while a new room waits to be dropped. The drop validates its size. */
export function RoomTemplateProperties({ template }: { template: RoomTemplate }) {
  const { t } = useLocale();
  const updateTemplate = (changes: Partial<RoomTemplate>) => {
    setRoomTemplate({ ...template, ...changes });
    return { ok: true } as const;
  };
  return (
    <>
      <PanelHeader title={t(`common.roomTypes.${template.type}`)} subtitle={t('rooms.dropHint')}>
        <IconButton icon="close" label={t('common.cancel')} variant="inset" onPress={() => setRoomTemplate(null)} />
      </PanelHeader>
      <Row gap="md">
        <NumberStepper
          label={t('common.width')}
          value={template.widthM}
          onSubmit={(widthM) => updateTemplate({ widthM })}
          style={layoutStyles.fill}
        />
        <NumberStepper
          label={t('common.depth')}
          value={template.depthM}
          onSubmit={(depthM) => updateTemplate({ depthM })}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  template: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
