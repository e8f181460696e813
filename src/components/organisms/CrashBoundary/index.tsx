import type { ReactNode } from 'react';

import { Component } from 'react';

interface Props {
  children: ReactNode;
  onError: (error: unknown) => void;
  /** `retry` mounts the children again. */
  renderFallback: (retry: () => void) => ReactNode;
}

/** Services run outside React, so a screen that throws stops neither tracking nor sending. */
export class CrashBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}
