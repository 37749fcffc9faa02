import { Linking } from 'react-native';
import type { LinkOpener } from '../ports/LinkOpener';

// Linking.openURL opens any scheme, including those that start other apps.
const ALLOWED_SCHEME = /^(https:\/\/|tel:|geo:)/i;

export const systemLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (!ALLOWED_SCHEME.test(url)) {
      throw new Error('The scheme of url must be https, tel or geo');
    }
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
