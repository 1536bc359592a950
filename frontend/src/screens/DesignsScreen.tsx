import { DesignList } from '@/components/designs/DesignList';
import { DesignListHeader } from '@/components/designs/DesignListHeader';
import { EmptyDesignList } from '@/components/designs/EmptyDesignList';
import { ThumbnailRenderer } from '@/components/designs/ThumbnailRenderer';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen } from '@/components/ui/Screen';
import { useDesignsStore } from '@/stores/designsStore';
import { layoutStyles } from '@/theme/layoutStyles';

export function DesignsScreen() {
  const summaries = useDesignsStore((state) => state.summaries);
  return (
    <Screen>
      <ThumbnailRenderer />
      <FadeIn style={layoutStyles.fill}>
        <DesignList
          summaries={summaries}
          header={<DesignListHeader designCount={summaries.length} />}
          emptyContent={<EmptyDesignList />}
        />
      </FadeIn>
    </Screen>
  );
}
