import type {PreviewPage} from '../support/PreviewPage';
import type {ScreenState} from './ScreenState';

const pressInSettings = (buttonName: string | RegExp) => async (app: PreviewPage) => {
  await app.openTab('settings');
  await app.pressButton(buttonName);
};

export const SETTINGS_STATES: ScreenState[] = [
  {name: 'settings', expectedText: 'locales saved', isMain: true, reachState: app => app.openTab('settings')},
  {name: 'settings-navigation-app', expectedText: 'Google Maps', reachState: pressInSettings(/^Navigation app/)},
  {name: 'settings-about', expectedText: 'An unofficial app', reachState: pressInSettings(/^About Dalo/)},
  {
    name: 'settings-refresh-failed',
    expectedText: 'Couldn’t refresh',
    async reachState(app) {
      await app.launchApp('dataset=bad-checksum');
      await pressInSettings('Refresh data')(app);
    },
  },
];
