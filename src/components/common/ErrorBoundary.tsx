import {Component, type ReactNode} from 'react';

import {ErrorState} from './EmptyState';
import {Screen} from './Screen';

/** Replaces a screen that threw while rendering. React itself logs the error. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="This screen ran into a problem. Everything you saved is safe."
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
