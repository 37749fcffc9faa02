import type { Page } from '@playwright/test';
import { sizes } from '../../src/styles/tokens';

const CONTROL_SELECTOR = [
  'button',
  'link',
  'tab',
  'switch',
  'radio',
  'checkbox',
]
  .map(role => `[role=${role}]`)
  .concat('button', 'input', 'textarea', 'select')
  .join();

/** Lists the rendered controls that lack a label or a 44-point target. */
export function findAccessibilityFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(control => !control.closest('[aria-hidden=true]'))
        .flatMap(control => {
          const label = control.ariaLabel ?? control.innerText;
          const { offsetWidth: width, offsetHeight: height } = control;
          if (!label) {
            return [`Control has no label: ${control.outerHTML.slice(0, 120)}`];
          }
          return Math.min(width, height) < minimumSize
            ? [`Target of "${label}" is ${width}x${height}`]
            : [];
        }),
    sizes.touchTarget,
  );
}
