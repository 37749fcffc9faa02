import { createI18n } from '../i18n/createI18n';
import type { Ports } from '../ports/Ports';
import { createBrowseService } from './browseService';
import { createCrashLogService } from './crashLogService';
import { createDeviceStatusService } from './deviceStatusService';
import { createDirectoryService } from './directoryService';
import { createOfflineMapsService } from './offlineMapsService';
import { createPositionService } from './positionService';
import {
  createPreferencesService,
  getSystemLanguage,
} from './preferencesService';
import { createRecentSearchService } from './recentSearchService';
import { createRemindersService } from './reminders/remindersService';
import { createSavedPlacesService } from './savedPlacesService';
import { createSubmissionService } from './submissionService';

/** Builds the app's services once, outside React, so background tasks share them. */
export function createServices(ports: Ports) {
  const i18n = createI18n(getSystemLanguage(ports.deviceInfo));
  const crashLog = createCrashLogService(ports);
  const base = { ...ports, i18n, reportError: crashLog.reportError };
  const directory = createDirectoryService(base);
  const { repository } = directory;

  return {
    ...base,
    browse: createBrowseService(),
    crashLog,
    deviceStatus: createDeviceStatusService(base),
    directory,
    offlineMaps: createOfflineMapsService({
      ...base,
      findPositions: province => repository.findMapPoints({ province }),
    }),
    position: createPositionService(base),
    preferences: createPreferencesService(base),
    recentSearches: createRecentSearchService(base),
    reminders: createRemindersService({ ...base, directory }),
    savedPlaces: createSavedPlacesService({ ...base, repository }),
    submissions: createSubmissionService(base),
  };
}

export type Services = ReturnType<typeof createServices>;
