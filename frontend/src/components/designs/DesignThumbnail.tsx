import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getAuthorizationHeaders } from '@/services/api/apiClient';
import { getMediaUrl } from '@/services/api/mediaUrl';
import { useAuthStore } from '@/stores/authStore';
import type { DesignSummary } from '@/stores/designsStore';
import { requestThumbnail, useThumbnailStore } from '@/stores/thumbnailStore';
import { LIGHT_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';

export const THUMBNAIL_WIDTH = 104;

/** The server's picture can be that of an earlier edit, so it shows only until this phone has rendered its own. */
function useThumbnailSource({ id: designId, revisionId, thumbnailKey }: DesignSummary) {
  const token = useAuthStore((state) => state.session?.token);
  const localUri = useThumbnailStore((state) => state.uriByRevisionId[revisionId]);
  useEffect(() => (token ? requestThumbnail({ designId, revisionId }) : undefined), [designId, revisionId, token]);

  if (localUri) return { uri: localUri };
  if (localUri === undefined || !thumbnailKey || !token) return null;
  return { uri: getMediaUrl(thumbnailKey), headers: getAuthorizationHeaders(token) };
}

export function DesignThumbnail({ summary }: { summary: DesignSummary }) {
  const source = useThumbnailSource(summary);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <Column aria-hidden align="center" justify="center" style={styles.frame}>
      {source && source.uri !== failedUri ? (
        <Image
          testID="design-thumbnail"
          source={source}
          contentFit="contain"
          // The disk cache would keep a customer's plan after the account is deleted.
          cachePolicy="memory"
          onError={() => setFailedUri(source.uri)}
          style={styles.image}
        />
      ) : (
        <Icon name="mdi:floor-plan" size={32} colorValue={LIGHT_COLORS.disabledText} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // One PNG serves both themes, so its background is always light.
  frame: {
    width: THUMBNAIL_WIDTH,
    minHeight: THUMBNAIL_WIDTH,
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: LIGHT_COLORS.inset,
  },
  image: { flex: 1, alignSelf: 'stretch' },
});
