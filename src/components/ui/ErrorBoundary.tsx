import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { ResultView } from './ResultView';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors and offers to remount `children`. Needs a SafeAreaProvider above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  handleReset = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen footer={<Button label="Back to Skaftin" onPress={this.handleReset} />}>
        <ResultView
          status="failure"
          icon="alert"
          title="Something went wrong"
          message="Skaftin couldn't show that screen. If you were paying, check History before you pay again."
        />
      </Screen>
    );
  }
}
