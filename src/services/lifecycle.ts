import type { Services } from './createServices';

/** Runs independent tasks to their end. A failure is logged, not thrown. */
async function runTasks(services: Services, tasks: Array<Promise<unknown>>) {
  await Promise.all(tasks.map(task => task.catch(services.reportError)));
}

/** Loads what the first screen needs, including the language. Never rejects. */
export function loadStoredState(services: Services): Promise<void> {
  return runTasks(services, [
    services.preferences.load(),
    services.savedPlaces.load(),
    services.offlineMaps.load(),
  ]);
}

/** Brings everything that refers to places in line with the saved directory. */
async function syncWithDirectory(services: Services): Promise<void> {
  await services.directory.open();
  await runTasks(services, [
    services.reminders.syncScheduledAlerts(),
    services.savedPlaces.syncWithDirectory(),
  ]);
}

async function updateDirectory(services: Services): Promise<void> {
  if ((await services.directory.checkForUpdate()) === 'updated') {
    await syncWithDirectory(services);
  }
}

function syncWithServer(services: Services): Promise<void> {
  return runTasks(services, [
    updateDirectory(services),
    services.submissions.sendDueSubmissions(),
  ]);
}

/** Tops up the scheduled alerts without using the network. Never rejects. */
export async function refreshOffline(services: Services): Promise<void> {
  await loadStoredState(services);
  await syncWithDirectory(services);
}

/**
 * Runs on launch, on foregrounding and as the background task. Never rejects.
 * Alerts come first, because a slow network can exhaust a background task's time.
 */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  await refreshOffline(services);
  await syncWithServer(services);
}

/** Keeps the services current until the returned function is called. */
export function startLifecycle(services: Services): () => void {
  const { deviceStatus, directory, foreground, i18n, network } = services;
  const translateAlerts = () => syncWithDirectory(services);
  i18n.on('languageChanged', translateAlerts);
  const stopFunctions = [
    () => i18n.off('languageChanged', translateAlerts),
    deviceStatus.startUpdates(),
    foreground.subscribe(() => runBackgroundRefresh(services)),
    network.subscribe(isOnline => isOnline && syncWithServer(services)),
    // Covers the updates that a screen starts, such as "Check for update".
    directory.store.subscribe(({ meta }, previous) => {
      if (meta !== previous.meta && previous.status !== 'loading') {
        syncWithDirectory(services);
      }
    }),
  ];
  runBackgroundRefresh(services);
  return () => stopFunctions.forEach(stop => stop());
}
