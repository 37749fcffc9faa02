import type { Services } from './createServices';

/**
 * Deletes everything that describes the user, and keeps the directory. One
 * failure does not stop the other deletions. Returns whether all succeeded.
 */
export async function deletePersonalData(services: Services): Promise<boolean> {
  services.position.clearPosition();
  services.browse.clearFilters();
  const results = await Promise.allSettled([
    services.reminders.deleteAll(),
    services.submissions.deleteAll(),
    services.recentSearches.deleteAll(),
    services.savedPlaces.deleteAll(),
    services.offlineMaps.deleteAll(),
    services.crashLog.deleteAll(),
  ]);
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(({ reason }) => services.reportError(reason));
  return failures.length === 0;
}
