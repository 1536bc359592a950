import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawItemPicture } from '@/domain/drawing/itemPicture';
import { getMediaUrl } from '@/services/api/mediaUrl';
import { createStyleHook } from '@/theme/theme';
import { RADII } from '@/theme/tokens';
import type { CatalogItem } from '@/types/entities';

import { PictureView } from '../plan/PictureView';
import { Icon, type IconName } from '../ui/Icon';

const PLACEHOLDER_ICONS: Record<CatalogItem['category'], IconName> = {
  finish: 'color-palette-outline',
  furniture: 'mdi:sofa-outline',
  opening: 'mdi:door',
  material: 'cube-outline',
};

interface CatalogItemPictureProps {
  /** Undefined for an item that is not in the cached catalogue. */
  item: CatalogItem | undefined;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  colorCode?: string;
  borderRadius?: number;
}

/** The placeholder stays until the image has loaded, so it also stands in for a missing image. */
function ItemImage({ item, iconSize }: { item: CatalogItem | undefined; iconSize: number }) {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && (
        <Icon name={PLACEHOLDER_ICONS[item?.category ?? 'material']} size={iconSize} color="supportingText" />
      )}
      {item?.imageKey ? (
        <Image
          source={getMediaUrl(item.imageKey)}
          contentFit={item.category === 'finish' ? 'cover' : 'contain'}
          onLoad={() => setIsLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </>
  );
}

/** A decorative picture of any item: its drawn appearance, else its image, else a placeholder. */
export const CatalogItemPicture = memo(function CatalogItemPicture({
  item,
  width,
  height = width,
  colorCode,
  borderRadius = RADII.sm,
}: CatalogItemPictureProps) {
  const styles = useStyles();
  const picture = item && drawItemPicture(item, colorCode);
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius }]}>
      {picture ? (
        <PictureView picture={picture} width={width} height={height} />
      ) : (
        <ItemImage key={item?.imageKey} item={item} iconSize={Math.min(width, height) / 2} />
      )}
      {item?.category === 'finish' && (
        <View style={[StyleSheet.absoluteFill, styles.swatchOutline, { borderRadius }]} />
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.inset },
  // Sets a white swatch off from a white card.
  swatchOutline: { borderWidth: 1, borderColor: colors.text, opacity: 0.1 },
}));
