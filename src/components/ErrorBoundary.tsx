import {Component, type ReactNode} from 'react';

import {RecoveryView} from './RecoveryView';

interface ErrorBoundaryState {
  /** Wrapped, because any value can be thrown, `null` included. */
  failure: {error: unknown} | null;
}

/** Replaces a tree that failed to render with the recovery view. React offers this only to a class. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {failure: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {failure: {error}};
  }

  render(): ReactNode {
    const {failure} = this.state;
    return failure === null ? (
      this.props.children
    ) : (
      <RecoveryView
        error={failure.error}
        onRetry={() => this.setState({failure: null})}
      />
    );
  }
}
