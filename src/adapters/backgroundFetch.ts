import BackgroundFetch from 'react-native-background-fetch';

const REFRESH_INTERVAL_MINUTES = 180;

/**
 * Asks the system to call `refresh` periodically, on Android also after a
 * reboot and while the app is closed. Call it once, at module scope.
 */
export async function registerBackgroundRefresh(
  refresh: () => Promise<void>,
): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch {
    // iOS rejects when the user has turned Background App Refresh off. The
    // scheduled alerts and their coverage date do not depend on it.
  }
}
