export interface DeviceInfo {
  appVersion: string;
  /** Returns the user's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
}
