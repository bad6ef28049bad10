import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryState {
  readonly errorDetails?: string;
}

/** Replaces the screens after a rendering error. The store is outside it, and so stays open. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorDetails: String(error) };
  }

  override render(): ReactNode {
    const { errorDetails } = this.state;
    return errorDetails === undefined ? (
      this.props.children
    ) : (
      <CrashScreen errorDetails={errorDetails} />
    );
  }
}
