import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './error-boundary.styles';
import { ErrorState } from './error-state';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View style={useStyles().screen}>
      <ErrorState
        title="Something went wrong"
        message="Thirdrow couldn’t show that screen. What you saved is still here."
        onRetry={onRetry}
      />
    </View>
  );
}

/** Replaces a tree that failed to render with a message. Retry mounts the tree again. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError: () => void }>,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
