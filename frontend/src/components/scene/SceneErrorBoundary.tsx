import { Component, type ReactNode } from 'react';

import { reportError } from '@/services/platform/reportError';

interface SceneErrorBoundaryProps {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a GL failure from restarting the navigation, as the app's own boundary would. */
export class SceneErrorBoundary extends Component<SceneErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasFailed ? renderFallback(() => this.setState({ hasFailed: false })) : children;
  }
}
