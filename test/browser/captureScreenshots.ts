import {mkdir, writeFile} from 'node:fs/promises';
import {openScreenState} from './states/ScreenState';
import {SCREEN_STATES} from './states/screenStates';
import {applyColorScheme, captureStableFrame, COLOR_SCHEMES, doubleFontSizes} from './support/pageAppearance';
import {test} from './support/PreviewPage';

const MAIN_STATES = SCREEN_STATES.filter(state => state.isMain);

const LAYOUTS = [
  {name: 'standard', viewport: {width: 390, height: 844}, states: SCREEN_STATES},
  {name: 'small', viewport: {width: 320, height: 568}, states: MAIN_STATES},
  {name: 'large-text', viewport: {width: 390, height: 844}, states: MAIN_STATES, preparePage: doubleFontSizes},
];

for (const {name: layoutName, viewport, states, preparePage} of LAYOUTS) {
  test.describe(layoutName, () => {
    const outputDirectory = `screenshots/${layoutName}`;
    test.use({viewport});

    for (const state of states) {
      test(state.name, async ({app, page}) => {
        await openScreenState(app, state);
        await preparePage?.(page);
        await page.waitForLoadState('networkidle');

        await mkdir(outputDirectory, {recursive: true});
        for (const colorScheme of COLOR_SCHEMES) {
          await applyColorScheme(page, colorScheme);
          await writeFile(`${outputDirectory}/${state.name}-${colorScheme}.png`, await captureStableFrame(page));
        }
      });
    }
  });
}
