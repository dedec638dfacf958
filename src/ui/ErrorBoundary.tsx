import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** Without it, nothing is rendered after an error. */
  renderFallback?: (retry: () => void) => ReactNode;
  onError?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasFailed
      ? renderFallback?.(() => this.setState({ hasFailed: false }))
      : children;
  }
}
