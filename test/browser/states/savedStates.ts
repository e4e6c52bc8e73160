import type {PreviewPage} from '../support/PreviewPage';
import type {ScreenState} from './ScreenState';

const openFilledList =
  (listName: string, restartQuery = '') =>
  async (app: PreviewPage) => {
    await app.saveRecords();
    await app.launchApp(restartQuery);
    await app.openSavedList(listName);
  };

async function revealDeleteButton(app: PreviewPage) {
  await openFilledList('Reminders')(app);
  await app.swipeLeft(app.getLocaleRows().nth(1));
  await app.page.getByRole('button', {name: /^Delete/}).hover();
}

export const SAVED_STATES: ScreenState[] = [
  {name: 'favorites-empty', expectedText: 'No favorites yet', reachState: app => app.openSavedList('Favorites')},
  {name: 'visits-empty', expectedText: 'No visits recorded', reachState: app => app.openSavedList('Visited')},
  {name: 'reminders-empty', expectedText: 'No reminders', reachState: app => app.openSavedList('Reminders')},
  {name: 'favorites', expectedText: 'Your locales', isMain: true, reachState: openFilledList('Favorites')},
  {
    name: 'favorites-unlisted',
    expectedText: 'No longer listed',
    reachState: openFilledList('Favorites', 'dataset=updated'),
  },
  {
    name: 'locale-unlisted',
    expectedText: 'left the public directory',
    async reachState(app) {
      await openFilledList('Favorites', 'dataset=updated')(app);
      await app.pressButton(/No longer listed$/);
    },
  },
  {name: 'visits', expectedText: 'January 2027', isMain: true, reachState: openFilledList('Visited')},
  {name: 'reminders-swiped', expectedText: 'Every week', reachState: revealDeleteButton},
  {
    name: 'reminders-undo',
    expectedText: 'Undo',
    async reachState(app) {
      await revealDeleteButton(app);
      await app.pressButton(/^Delete/);
    },
  },
  {
    name: 'reminders-orphaned',
    expectedText: 'Needs attention',
    isMain: true,
    reachState: openFilledList('Reminders', 'dataset=updated'),
  },
  {
    name: 'reminders-revoked',
    expectedText: 'can’t ring',
    reachState: openFilledList('Reminders', 'notifications=denied'),
  },
  {
    name: 'reminders-inexact',
    expectedText: 'may ring late',
    reachState: openFilledList('Reminders', 'notifications=inexact&timezone=Asia/Dubai'),
  },
];
