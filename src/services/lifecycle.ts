import type { Services } from './createServices';

/** Runs independent tasks to their end. A failure is logged, not thrown. */
async function runTasks(services: Services, tasks: Array<Promise<unknown>>) {
  await Promise.all(tasks.map(task => task.catch(services.reportError)));
}

/** Loads what the first screen needs. Never rejects. */
export function loadStoredState(services: Services): Promise<void> {
  return runTasks(services, [
    services.preferences.load(),
    services.savedPlaces.load(),
    services.offlineMaps.load(),
  ]);
}

/** Brings everything that refers to places in line with the saved directory. */
function syncWithDirectory(services: Services): Promise<void> {
  return runTasks(services, [services.savedPlaces.syncWithDirectory()]);
}

/** Does the work that waits for a connection. Never rejects. */
function syncWithServer(services: Services): Promise<void> {
  return runTasks(services, [
    services.directory.checkForUpdate(),
    services.submissions.sendDueSubmissions(),
  ]);
}

/** Alerts come first, because a slow network can use up a background task's time. */
async function refreshAll(services: Services): Promise<void> {
  await loadStoredState(services);
  await syncWithDirectory(services);
  await syncWithServer(services);
}

/** The background task: tops up alerts, updates the directory, sends the queue. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  const { store } = services.directory;
  await services.directory.open();
  const previousMeta = store.getState().meta;
  await refreshAll(services);
  if (store.getState().meta !== previousMeta) {
    await syncWithDirectory(services);
  }
}

/** Keeps the services current while the UI is mounted. Returns a function that stops it. */
export function startLifecycle(services: Services): () => void {
  const { deviceStatus, directory, foreground, network } = services;
  const stopFunctions = [
    deviceStatus.startUpdates(),
    foreground.subscribe(() => refreshAll(services)),
    network.subscribe(isOnline => isOnline && syncWithServer(services)),
    directory.store.subscribe((state, previousState) => {
      if (
        state.meta !== previousState.meta &&
        previousState.status !== 'loading'
      ) {
        syncWithDirectory(services);
      }
    }),
  ];
  refreshAll(services);
  return () => stopFunctions.forEach(stop => stop());
}
