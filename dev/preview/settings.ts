/** The values of each preview control. The first is the default. */
export const SETTING_OPTIONS = {
  api: ['server', 'ok', 'slow', 'offline', 'refusing', 'failing'],
  network: ['browser', 'online', 'offline'],
  position: [
    'browser',
    'quiapo',
    'marawi',
    'approximate',
    'denied',
    'unavailable',
    'timeout',
  ],
  alerts: [
    'allowed',
    'notifications',
    'channel',
    'exactAlarms',
    'battery',
    'autostart',
  ],
  textSize: ['normal', 'large'],
  mapPacks: ['available', 'unavailable'],
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;

export type PreviewSettings = {
  [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number];
} & {
  /** YYYY-MM-DDTHH:mm in Asia/Manila. Empty follows the browser's clock. */
  time: string;
};

/** Reads the settings from a query string such as `?api=slow&position=denied`. */
export function parseSettings(queryString: string): PreviewSettings {
  const query = new URLSearchParams(queryString);
  const entries = Object.entries(SETTING_OPTIONS).map(([name, options]) => [
    name,
    options.find(option => option === query.get(name)) ?? options[0],
  ]);
  return { ...Object.fromEntries(entries), time: query.get('time') ?? '' };
}
