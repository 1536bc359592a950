import { useState } from 'react';

import { sumNetAreas } from '@/domain/design/finishes/finishScopes';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';

import { RoomPreviewButton } from './RoomPreviewButton';
import { ScopeButton } from './ScopeButton';
import { UnfinishedButton } from './UnfinishedButton';
import { getOwnerKind, getScopeTitle } from '../../finishes/finishLabels';
import { PackagesSheet } from '../../finishes/PackagesSheet';
import type { FinishPicker } from '../../finishes/useFinishPicker';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function PackagesButton({ picker: { catalog }, isIconOnly }: { picker: FinishPicker; isIconOnly: boolean }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  if (!catalog.finishPackages?.length) return null;

  const buttonProps = { label: t('finishes.packages.open'), onPress: () => setIsOpen(true) };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} icon="mdi:palette-swatch-outline" variant="inset" color="accent" />
      ) : (
        <Button {...buttonProps} variant="tinted" isCompact />
      )}
      {isOpen && <PackagesSheet catalog={catalog} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface SurfaceHeaderProps {
  picker: FinishPicker;
  hasScopeButton: boolean;
  onBrowse: () => void;
}

/** What the swatches apply to, followed by the actions that cover the whole house. */
export function SurfaceHeader({ picker, hasScopeButton, onBrowse }: SurfaceHeaderProps) {
  const formatters = useLocale();
  const { t, formatFixedArea } = formatters;
  const { design, catalog, target, scope, surfaces } = picker;
  const room = design.rooms.find(({ id }) => id === target.ownerId);
  const titles = (
    <Column style={layoutStyles.shrink}>
      <Text
        role="heading"
        variant={room || hasScopeButton ? 'label' : 'bodyStrong'}
        numberOfLines={1}
        style={layoutStyles.userText}
      >
        {getScopeTitle(design, target, scope, formatters)}
      </Text>
      <Text variant="caption" color="supportingText">
        {target.ownerId === null
          ? t(`finishes.hints.${getOwnerKind(target.kind)}`)
          : formatFixedArea(sumNetAreas(surfaces))}
      </Text>
    </Column>
  );
  return (
    <Row>
      {room && <RoomPreviewButton design={design} catalog={catalog} room={room} />}
      {hasScopeButton ? <ScopeButton picker={picker}>{titles}</ScopeButton> : <Row flex={1}>{titles}</Row>}
      <Row gap="xs">
        <UnfinishedButton design={design} catalog={catalog} />
        <PackagesButton picker={picker} isIconOnly={room !== undefined} />
        <IconButton icon="search" variant="inset" label={t('finishes.browse')} onPress={onBrowse} />
      </Row>
    </Row>
  );
}
