const REPORT_TIMEOUT_MS = 1000;

/**
 * Passes each uncaught error to `reportError` and then to React Native's own
 * handler. That handler terminates a release build, so it waits for the report
 * to be written.
 */
export function installGlobalErrorHandler(
  reportError: (error: unknown) => Promise<void>,
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await Promise.race([
      reportError(error),
      new Promise<void>(resolve => setTimeout(resolve, REPORT_TIMEOUT_MS)),
    ]);
    defaultHandler(error, isFatal);
  });
}
