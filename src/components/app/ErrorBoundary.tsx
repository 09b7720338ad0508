import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import FullScreenError from './FullScreenError';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    hideSplashScreen();
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenError
        message="Fairpace ran into a problem. Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
