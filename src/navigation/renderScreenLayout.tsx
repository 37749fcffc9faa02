import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

/** Confines a rendering error to the screen in which it occurs. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
