import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/shared/ErrorState';
import { useTheme } from '@/contexts/ThemeContext';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;

    return (
      <FullScreenError
        title="Quadrat hit a problem"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

export function FullScreenError(props: {
  title: string;
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <ErrorState {...props} />
    </View>
  );
}
