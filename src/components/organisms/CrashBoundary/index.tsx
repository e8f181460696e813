import type { ReactNode } from 'react';

import { Component } from 'react';

import { FailureScreen } from '@/components/templates/FailureScreen';

interface Props {
  children: ReactNode;
  onError: (error: unknown) => void;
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
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        message="Your shift and everything you recorded are safe on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
