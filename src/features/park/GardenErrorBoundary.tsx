import { Component, type ReactNode } from 'react';

interface GardenErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Keeps an error that `GLView` throws from replacing the whole app with the crash screen. */
export class GardenErrorBoundary extends Component<GardenErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
