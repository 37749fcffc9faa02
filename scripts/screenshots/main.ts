import { chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findChromium } from '../../dev/findChromium';
import { buildPreview, servePreview } from '../../dev/stack/previewBuild';
import { LANGUAGES } from '../../src/i18n/createI18n';
import { captureScene, type Variant } from './captureScene';
import type { Scene } from './Scene';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_PAGE_COUNT = 3;

const THEMES = ['light', 'dark'] as const;
const WIDTHS = [390, 320];

const VARIANTS: Variant[] = [
  ...THEMES.flatMap(theme =>
    WIDTHS.flatMap(width =>
      LANGUAGES.map(language => ({
        theme,
        width,
        language,
        textSize: 'normal' as const,
      })),
    ),
  ),
  { theme: 'light', width: 390, language: 'en', textSize: 'large' },
];

function getVariantName({ theme, width, language, textSize }: Variant) {
  return textSize === 'normal' ? `${theme}-${width}-${language}` : 'large-text';
}

async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const fileNames = await readdir(directory);
  return fileNames.flatMap(name => require(path.join(directory, name)).scenes);
}

async function main() {
  const { values: patterns } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
    },
  });
  const scenes = (await loadScenes()).filter(({ name }) =>
    name.match(patterns.scene),
  );
  const variants = VARIANTS.filter(variant =>
    getVariantName(variant).match(patterns.variant),
  );
  await buildPreview();
  const { url: previewUrl, close: closePreview } = await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const semaphore = new Semaphore(CONCURRENT_PAGE_COUNT);

  for (const variant of variants) {
    const directory = path.join(OUTPUT_DIRECTORY, getVariantName(variant));
    await mkdir(directory, { recursive: true });
    const captures = scenes.map(async scene => {
      const outputPath = path.join(directory, `${scene.name}.png`);
      const faults = await semaphore.runExclusive(() =>
        captureScene({ browser, previewUrl, scene, variant, outputPath }),
      );
      for (const fault of new Set(faults)) {
        console.error(`${outputPath}: ${fault}`);
        process.exitCode = 1;
      }
    });
    await Promise.all(captures);
    console.log(`${directory}: ${scenes.length} screenshots`);
  }
  await browser.close();
  await closePreview();
}

main();
