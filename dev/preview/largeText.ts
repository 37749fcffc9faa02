import { Dimensions } from 'react-native';

const FONT_SCALE = 2;

/**
 * Emulates a phone's 200% text size, which a browser lacks: text grows and icons
 * do not. A `maxFontSizeMultiplier` below 2 has no effect, except in the tab bar.
 */
export function emulateLargeText(): void {
  Dimensions.get('window').fontScale = FONT_SCALE;
  const style = document.createElement('style');
  style.textContent = `[dir=auto]:not([aria-hidden=true], [role=tablist] *), input, textarea { zoom: ${FONT_SCALE} }`;
  document.head.append(style);
}
