const MAX_FRAME_COUNT = 8;
const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** Captures the function name and "line:column" of a Hermes or V8 stack frame. */
const FRAME_PATTERN =
  /^\s+at (?:async |new )?(?:([\w$.<>?]+) )?.*:(\d+:\d+)\)?$/;

interface ErrorSummary {
  errorType: string;
  /** Code locations, innermost first, as "functionName line:column". */
  frames: string[];
}

function parseFrame(line: string): string[] {
  const [, functionName = 'anonymous', location] =
    FRAME_PATTERN.exec(line) ?? [];
  return location ? [`${functionName} ${location}`] : [];
}

/**
 * Keeps only what the program's code determines. A message can quote a search
 * term, an e-mail address or coordinates, and a file path on iOS contains an
 * identifier of the installation, so both are dropped instead of filtered.
 */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) {
    return { errorType: `Thrown ${typeof error}`, frames: [] };
  }
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    errorType: ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error',
    frames: stackWithoutMessage
      .split('\n')
      .flatMap(parseFrame)
      .slice(0, MAX_FRAME_COUNT),
  };
}
