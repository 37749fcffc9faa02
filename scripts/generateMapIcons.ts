// Writes the category glyphs as images, since Mapbox cannot draw an icon font.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/findChromium';
import { darkColors, lightColors } from '../src/styles/colors';

const PACKAGE_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons';
const SIZE = 18;
/** The glyphs of src/components/CategoryIcon.tsx. */
const GLYPH_NAMES = {
  food: 'silverware-fork-knife',
  mosque: 'mosque',
  stay: 'bed-outline',
  business: 'storefront-outline',
};
const COLORS = { light: lightColors.onText, dark: darkColors.onText };
const SCALES = { '': 1, '@3x': 3 };

async function generateMapIcons() {
  const font = readFileSync(`${PACKAGE_PATH}/fonts/MaterialDesignIcons.ttf`);
  const codePoints: Record<string, number> = JSON.parse(
    readFileSync(`${PACKAGE_PATH}/glyphmaps/MaterialDesignIcons.json`, 'utf8'),
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [suffix, deviceScaleFactor] of Object.entries(SCALES)) {
    const viewport = { width: SIZE, height: SIZE };
    const page = await browser.newPage({ viewport, deviceScaleFactor });
    for (const [theme, color] of Object.entries(COLORS)) {
      for (const [category, glyphName] of Object.entries(GLYPH_NAMES)) {
        await page.setContent(`<style>
          @font-face { font-family: icons; src: url(data:font/ttf;base64,${font.toString(
            'base64',
          )}) }
          body { margin: 0; font: ${SIZE}px/1 icons; color: ${color} }
        </style>&#${codePoints[glyphName]};`);
        await page.screenshot({
          path: `src/assets/map/${category}-${theme}${suffix}.png`,
          omitBackground: true,
        });
      }
    }
  }
  await browser.close();
}

generateMapIcons();
