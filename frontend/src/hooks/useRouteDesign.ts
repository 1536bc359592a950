import { localizeModel } from '@/domain/design/localizeModel';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

import { useLocale } from './useLocale';

/** The model `modelId` in the current language, or without `modelId` the open design. Null when it no longer exists. */
export function useRouteDesign(modelId: string | undefined): Design | null {
  const { locale } = useLocale();
  const openDesign = useEditorStore((state) => state.design);
  const model = useCatalogStore((state) => state.models?.find(({ id }) => id === modelId));
  if (modelId === undefined) return openDesign;
  return model ? localizeModel(model, locale) : null;
}
