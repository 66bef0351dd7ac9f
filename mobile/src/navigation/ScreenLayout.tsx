import { useIsFocused } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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

/** In a browser, a tab that was left stays behind the current one, where the keyboard would reach it. */
function ScreenVisibility({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.screen, isHidden && styles.hidden]}>{children}</View>;
}

/** A navigator's `screenLayout`: confines a rendering error to its screen. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenVisibility>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenVisibility>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, hidden: { visibility: 'hidden' } });
