import { useState } from 'react';

import type { FinishScope, FinishTarget } from '@/domain/design/finishes/finishScopes';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { chooseScope } from '@/stores/finishModeStore';
import type { Catalog } from '@/types/entities';

import { SurfaceHeader } from './SurfaceHeader';
import { SwatchList } from './SwatchList';
import { useFinishMode } from './useFinishMode';
import { FinishDialogs } from '../../finishes/FinishDialogs';
import { FinishPickerSheet } from '../../finishes/FinishPickerSheet';
import { ReplacementCard } from '../../finishes/ReplacementCard';
import { ScopeChips } from '../../finishes/ScopeChips';
import { useFinishPicker } from '../../finishes/useFinishPicker';

/** The swatches and scopes of the active tab. */
export function SurfaceFinishes({ catalog }: { catalog: Catalog }) {
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const { target, scope } = useFinishMode();
  const picker = useFinishPicker(catalog, target, scope);
  const [browser, setBrowser] = useState<{ target: FinishTarget; scope: FinishScope } | null>(null);

  // Both rows scroll back to their start for each new target.
  const targetKey = `${target.kind}/${target.ownerId}`;
  const scopeChips = !isShortWindow && (
    <ScopeChips key={`scopes/${targetKey}`} picker={picker} onChange={chooseScope} />
  );
  return (
    <>
      <SurfaceHeader picker={picker} hasScopeButton={isShortWindow} onBrowse={() => setBrowser({ target, scope })} />
      {isWideLayout && scopeChips}
      <SwatchList
        key={targetKey}
        picker={picker}
        leading={
          <ReplacementCard
            picker={picker}
            onReplace={(surface) => setBrowser({ target: surface, scope: 'sameFinish' })}
          />
        }
      />
      {!isWideLayout && scopeChips}
      <FinishDialogs picker={picker} />
      <FinishPickerSheet
        target={browser?.target ?? null}
        initialScope={browser?.scope}
        onClose={() => setBrowser(null)}
      />
    </>
  );
}
