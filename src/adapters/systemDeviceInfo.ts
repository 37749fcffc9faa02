import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../ports/DeviceInfo';

export const systemDeviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
