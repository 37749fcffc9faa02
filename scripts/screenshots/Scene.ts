import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewSettings } from '../../dev/preview/settings';
import type { RootStackParamList } from '../../src/navigation/types';

export interface SceneContext {
  /** In `page.evaluate`, `window.preview` holds the services and the fakes. */
  page: Page;
  /** Translates to the language being captured. */
  t: TFunction;
  navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
}

/** One screen in one state, on the directory of dev/fakes/standInSnapshot.ts. */
export interface Scene {
  name: string;
  settings?: Partial<PreviewSettings>;
  /** Starts on Onboarding instead of Browse. */
  isFirstLaunch?: boolean;
  prepare?(context: SceneContext): Promise<void>;
}
