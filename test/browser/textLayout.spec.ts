import {expect} from '@playwright/test';
import {openScreenState} from './states/ScreenState';
import {SCREEN_STATES} from './states/screenStates';
import {doubleFontSizes} from './support/pageAppearance';
import {test} from './support/PreviewPage';

/** Runs in the page. Returns each text that extends past an ancestor that clips it. */
function listClippedTexts(elements: HTMLElement[]) {
  const isClipped = (element: HTMLElement, ancestor = element.parentElement): boolean => {
    const overflow = ancestor && getComputedStyle(ancestor).overflowX;
    if (!ancestor || overflow === 'auto') {
      return false;
    }
    const overflowPx = element.getBoundingClientRect().right - ancestor.getBoundingClientRect().right;
    return (overflow === 'hidden' && overflowPx > 1) || isClipped(element, ancestor.parentElement);
  };
  return elements.filter(element => isClipped(element)).map(element => element.textContent);
}

test.use({viewport: {width: 320, height: 568}});

for (const state of SCREEN_STATES.filter(({isMain}) => isMain)) {
  test(`${state.name} clips no text at 320 dp with doubled font sizes`, async ({app, page}) => {
    await openScreenState(app, state);

    await doubleFontSizes(page);

    const texts = page.locator('[style*="Figtree"]:not([data-testid="map-surface"] *)').filter({visible: true});
    expect(await texts.evaluateAll(listClippedTexts)).toEqual([]);
  });
}
