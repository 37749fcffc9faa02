import type { Browser, Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/settings';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import { findAccessibilityFaults } from './findAccessibilityFaults';
import type { Scene, SceneContext } from './Scene';

const ACTION_TIMEOUT_MS = 20_000;
const TRANSITION_MS = 700;

const DEFAULT_SETTINGS: Partial<PreviewSettings> = {
  api: 'ok',
  time: '2027-01-11T18:42',
  position: 'quiapo',
};

export interface Variant {
  theme: 'light' | 'dark';
  width: number;
  language: Language;
  textSize: PreviewSettings['textSize'];
}

async function openPage(browser: Browser, variant: Variant): Promise<Page> {
  const hasNotch = variant.width > 320;
  const page = await browser.newPage({
    viewport: { width: variant.width, height: hasNotch ? 844 : 568 },
    deviceScaleFactor: 2,
    colorScheme: variant.theme,
    locale: variant.language,
    timezoneId: 'Asia/Manila',
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
  return page;
}

interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  scene: Scene;
  variant: Variant;
  outputPath: string;
}

/** Returns the console errors and accessibility faults of the scene. */
export async function captureScene({
  browser,
  previewUrl,
  scene,
  variant,
  outputPath,
}: CaptureOptions): Promise<string[]> {
  const faults: string[] = [];
  const page = await openPage(browser, variant);
  page.on('pageerror', error => faults.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      faults.push(message.text());
    }
  });
  const { t } = createI18n(variant.language);
  const navigate: SceneContext['navigate'] = (name, params) =>
    page.evaluate(action => window.preview.navigationRef.dispatch(action), {
      type: 'NAVIGATE',
      payload: { name, params },
    } as never);

  try {
    const query = new URLSearchParams({
      ...DEFAULT_SETTINGS,
      ...scene.settings,
      textSize: variant.textSize,
    });
    await page.goto(`${previewUrl}?${query}`);
    await page.getByText(t('onboarding.guideTitle')).waitFor();
    if (!scene.isFirstLaunch) {
      await page.evaluate(() =>
        window.preview.services.preferences.completeOnboarding(),
      );
      await page.getByRole('tab', { name: t('common.tabs.Browse') }).waitFor();
    }
    await page.waitForFunction(() => {
      const { status, failure } =
        window.preview.services.directory.store.getState();
      const isStalled = window.preview.fakes.api.mode === 'slow';
      return status === 'ready' || failure !== null || isStalled;
    });
    await scene.prepare?.({ page, t, navigate });
    await page.waitForTimeout(TRANSITION_MS);
    faults.push(...(await findAccessibilityFaults(page)));
  } catch (error) {
    faults.push(String(error));
  }
  await page.screenshot({ path: outputPath });
  await page.close();
  return faults;
}
