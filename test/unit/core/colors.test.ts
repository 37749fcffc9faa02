import {
  darkColors,
  lightColors,
  type ColorName,
  type Tone,
} from '../../../src/styles/colors';

type ColorPair = [foreground: ColorName, background: ColorName];

const TONES: Tone[] = [
  'accent',
  'food',
  'mosque',
  'stay',
  'business',
  'warning',
  'error',
];

const TEXT_PAIRS: ColorPair[] = [
  ...(['background', 'surface', 'input'] as const).flatMap(
    (background): ColorPair[] => [
      ['text', background],
      ['secondaryText', background],
      ['accent', background],
      ['error', background],
    ],
  ),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Tint`],
    [tone, 'surface'],
    ['text', `${tone}Tint`],
    ['secondaryText', `${tone}Tint`],
  ]),
  ['onText', 'text'],
  ['onText', 'error'],
  ['onHighlight', 'highlight'],
  ['onCharcoal', 'charcoal'],
  ['highlight', 'charcoal'],
  ['secondaryText', 'mapLand'],
  ['secondaryText', 'mapWater'],
];

const CONTROL_PAIRS: ColorPair[] = [
  ['controlTrack', 'surface'],
  ['controlThumb', 'controlTrack'],
];

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio =
    (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of 4.5',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(CONTROL_PAIRS)(
    '%s on %s has a contrast of 3',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
