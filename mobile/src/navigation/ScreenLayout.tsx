import { Component, type ReactElement, type ReactNode } from 'react';
import { ScreenError } from './ScreenError';

class ScreenErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <ScreenError error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

/** A navigator's `screenLayout`: confines a rendering error to its screen. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
