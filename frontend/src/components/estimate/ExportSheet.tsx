import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { EXPORT_FORMATS, exportDesign, type ExportFormat } from '@/services/export/exportDesign';
import { reportError } from '@/services/platform/reportError';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import type { Catalog, Design } from '@/types/entities';

import { Divider } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

const FORMAT_ICONS: Record<ExportFormat, { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'document-text-outline', tone: 'accent' },
  csv: { icon: 'grid-outline', tone: 'success' },
  txt: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  dxf: { icon: 'mdi:floor-plan', tone: 'violet' },
};

/** Errors from Expo modules have a `code`, such as "ERR_UNABLE_TO_WRITE". */
function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  return 'code' in error ? String(error.code) : error.name;
}

interface ExportSheetProps {
  isOpen: boolean;
  design: Design;
  catalog: Catalog | null;
  onClose: () => void;
}

export function ExportSheet({ isOpen, design, catalog, onClose }: ExportSheetProps) {
  const formatters = useLocale();
  const { t } = formatters;
  const { colors } = useTheme();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [failedFormat, setFailedFormat] = useState<ExportFormat | null>(null);

  async function runExport(format: ExportFormat) {
    if (pendingFormat) return;
    setPendingFormat(format);
    setFailedFormat(null);
    try {
      // Building the file blocks the JavaScript thread, so the spinner is drawn first.
      await new Promise(requestAnimationFrame);
      await exportDesign({ format, design, catalog, formatters });
    } catch (error) {
      // The message of a file error can hold the file's name, which is the customer's text.
      reportError(new Error(`Export of format "${format}" failed with ${getErrorCode(error)}`));
      setFailedFormat(format);
    } finally {
      setPendingFormat(null);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('exporting.title')} onClose={onClose}>
      {failedFormat && (
        <Notice
          tone="danger"
          message={t('exporting.failed')}
          action={{ label: t('common.retry'), onPress: () => runExport(failedFormat) }}
        />
      )}
      <Column>
        {EXPORT_FORMATS.map((format, index) => {
          const isAvailable = catalog !== null || format === 'dxf';
          return (
            <Column key={format}>
              {index > 0 && <Divider />}
              <ListRow
                icon={FORMAT_ICONS[format].icon}
                tone={isAvailable ? FORMAT_ICONS[format].tone : 'neutral'}
                title={t(`exporting.formats.${format}.title`)}
                subtitle={isAvailable ? t(`exporting.formats.${format}.description`) : t('common.noPrices')}
                trailing={
                  format === pendingFormat ? (
                    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
                  ) : undefined
                }
                onPress={isAvailable ? () => runExport(format) : undefined}
              />
            </Column>
          );
        })}
      </Column>
    </Sheet>
  );
}
