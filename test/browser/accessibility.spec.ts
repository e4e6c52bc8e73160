import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {openScreenState} from './states/ScreenState';
import {SCREEN_STATES} from './states/screenStates';
import {applyColorScheme, COLOR_SCHEMES} from './support/pageAppearance';
import {test} from './support/PreviewPage';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function listAxeViolations(page: Page) {
  const tags = ['cat.color', 'cat.name-role-value', 'cat.aria', 'cat.forms', 'cat.text-alternatives'];
  // color-contrast-enhanced is the 7:1 level. The app's target is 4.5:1, which color-contrast checks.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(tags)
    .disableRules('color-contrast-enhanced')
    .analyze();
  return violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

async function listSmallControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(({ariaLabel, offsetWidth, offsetHeight}) => ({
        ariaLabel,
        size: Math.min(offsetWidth, offsetHeight),
      })),
    );
  return controls.filter(({size}) => size < MIN_TARGET_SIZE);
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has named, 48 dp controls and sufficient contrast in both themes`, async ({app, page}) => {
    await openScreenState(app, state);

    expect(await listSmallControls(page)).toEqual([]);
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      expect(await listAxeViolations(page), colorScheme).toEqual([]);
    }
  });
}
