import { useMemo, useState } from 'react';

import { type PackageQuote, quotePackages } from '@/domain/design/finishes/finishQuotes';
import { listFinishableSurfaces } from '@/domain/design/finishes/finishScopes';
import { needsFinish } from '@/domain/design/finishes/surfaceQueries';
import { listEstimateProblems } from '@/domain/estimate/listEstimateProblems';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { commitDesign } from '@/stores/editorStore';
import { showToast } from '@/stores/toastStore';
import type { Catalog } from '@/types/entities';

import { PackageCard } from './PackageCard';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Mounted only while it is open, because it prices the house once for each package. */
export function PackagesSheet({ catalog, onClose }: { catalog: Catalog; onClose: () => void }) {
  const { t, getName } = useLocale();
  const design = useCommittedDesign();
  const [areChoicesKept, setAreChoicesKept] = useState(false);
  const { quotes, isPartlyFinished } = useMemo(() => {
    const surfaces = listFinishableSurfaces(design);
    const unfinishedSurfaces = surfaces.filter((surface) => needsFinish(surface, catalog));
    return {
      quotes: quotePackages(design, catalog, areChoicesKept ? unfinishedSurfaces : surfaces),
      isPartlyFinished: unfinishedSurfaces.length > 0 && unfinishedSurfaces.length < surfaces.length,
    };
  }, [design, catalog, areChoicesKept]);
  const hasUntypedRegion = listEstimateProblems(design, catalog).some(({ kind }) => kind === 'untyped');

  function choosePackage(quote: PackageQuote) {
    onClose();
    if (quote.design === design) return;
    commitDesign(quote.design);
    showToast({
      kind: 'success',
      message: t('finishes.packages.applied', { name: getName(quote.finishPackage) }),
    });
  }

  return (
    <Sheet isOpen title={t('finishes.packages.title')} onClose={onClose}>
      <Text variant="detail" color="supportingText">
        {t('finishes.packages.message')}
      </Text>
      {isPartlyFinished && (
        <CheckboxRow
          label={t('finishes.packages.keepChosen')}
          isChecked={areChoicesKept}
          onChange={setAreChoicesKept}
        />
      )}
      {quotes.map((quote) => (
        <PackageCard
          key={quote.finishPackage.tier}
          quote={quote}
          catalog={catalog}
          isApplied={quote.design === design}
          onPress={() => choosePackage(quote)}
        />
      ))}
      {hasUntypedRegion && (
        <Notice tone="neutral" icon="information-circle-outline" message={t('finishes.packages.untyped')} />
      )}
    </Sheet>
  );
}
