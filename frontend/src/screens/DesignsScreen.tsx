import { DesignList } from '@/components/designs/DesignList';
import { DesignListHeader } from '@/components/designs/DesignListHeader';
import { EmptyDesignList } from '@/components/designs/EmptyDesignList';
import { ThumbnailRenderer } from '@/components/designs/ThumbnailRenderer';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useDesignsStore } from '@/stores/designsStore';
import { layoutStyles } from '@/theme/layoutStyles';

export function DesignsScreen() {
  const { locale } = useLocale();
  const summaries = useDesignsStore((state) => state.summaries);
  return (
    <Screen>
      <ThumbnailRenderer />
      <FadeIn style={layoutStyles.fill}>
        <DesignList
          // A swiped card would stay open on the wrong side after a change of direction.
          key={locale}
          summaries={summaries}
          header={<DesignListHeader designCount={summaries.length} />}
          emptyContent={<EmptyDesignList />}
        />
      </FadeIn>
    </Screen>
  );
}
