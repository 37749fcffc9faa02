import { createI18n } from '../i18n/createI18n';
import type { Ports } from '../ports/Ports';
import { createCrashLogService } from './crashLogService';
import { createDeviceStatusService } from './deviceStatusService';
import {
  createPreferencesService,
  getSystemLanguage,
} from './preferencesService';

/** Builds the app's services once, outside React, so background tasks share them. */
export function createServices(ports: Ports) {
  const i18n = createI18n(getSystemLanguage(ports.deviceInfo));
  const crashLog = createCrashLogService(ports);
  const { reportError } = crashLog;
  const base = { ...ports, i18n, reportError };

  return {
    ...base,
    crashLog,
    deviceStatus: createDeviceStatusService(base),
    preferences: createPreferencesService(base),
  };
}

export type Services = ReturnType<typeof createServices>;
