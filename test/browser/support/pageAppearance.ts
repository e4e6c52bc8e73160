import type {Page} from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Returns a screenshot once two in a row are identical. */
export async function captureStableFrame(page: Page, previousFrame?: Buffer): Promise<Buffer> {
  const frame = await page.screenshot({animations: 'disabled'});
  return previousFrame?.equals(frame) ? frame : captureStableFrame(page, frame);
}

export async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  await page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Imitates a phone's 200% font setting, which leaves icons and the map alone and scales tab labels only to their cap. */
export async function doubleFontSizes(page: Page) {
  const createRules = (selector: string, scale: number) =>
    Array.from({length: 48}, (_, index) => index + 1).flatMap(size =>
      ['font-size', 'line-height'].map(
        property =>
          `${selector}[style*="Figtree"][style*="${property}: ${size}px"] {${property}: ${size * scale}px !important}`,
      ),
    );
  const scaledSelector = ':not([role="tab"] *, [data-testid="map-surface"] *)';
  await page.addStyleTag({
    content: [
      ...createRules(scaledSelector, 2),
      ...createRules('[role="tab"] ', 1.15),
      'input, textarea {font-size: 32px !important}',
    ].join('\n'),
  });
}
