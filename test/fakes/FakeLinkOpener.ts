import type { LinkOpener } from '../../src/ports/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  hasHandler = true;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandler) {
      throw new Error(`No app handles ${url}`);
    }
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
