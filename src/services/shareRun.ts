/** Wraps `task` so that calls made while it runs share that run's result. */
export function shareRun<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let currentRun: Promise<Result> | undefined;
  return () => {
    currentRun ??= task().finally(() => {
      currentRun = undefined;
    });
    return currentRun;
  };
}
