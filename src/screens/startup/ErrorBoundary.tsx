import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen failure="crash" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
