import { Component, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import type { ErrorReporter } from '../ports/ErrorReporter';
import { ErrorRecovery } from './ErrorRecovery';

interface Props {
  children: ReactNode;
}

// React catches render errors only in class components.
class RenderErrorCatcher extends Component<Props & { onError: ErrorReporter }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <ErrorRecovery onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

/** Logs a render error and shows the recovery screen in place of `children`. */
export function ErrorBoundary({ children }: Props) {
  const { crashLog } = useServices();
  return (
    <RenderErrorCatcher onError={crashLog.reportError}>
      {children}
    </RenderErrorCatcher>
  );
}
