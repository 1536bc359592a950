import { Component, type ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { reportError } from '@/services/platform/reportError';
import { flushAutosave } from '@/stores/designsStore';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen, ScreenScrollView } from './ui/Screen';

function CrashMessage({ onReset }: { onReset: () => void }) {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon="construct-outline" title={t('sync.crash.title')} message={t('sync.crash.message')}>
          <Button label={t('sync.crash.action')} onPress={onReset} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Wraps the navigation container, so that a reset starts again at My Designs. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
    void flushAutosave();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashMessage onReset={() => this.setState({ hasFailed: false })} />;
  }
}
