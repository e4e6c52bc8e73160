import type {PreviewPage} from '../support/PreviewPage';
import type {ScreenState} from './ScreenState';

/** Opens the nearest locale, then presses each of buttonNames. */
const pressOnLocaleDetail =
  (...buttonNames: (string | RegExp)[]) =>
  async (app: PreviewPage) => {
    await app.openNearbyLocale();
    for (const name of buttonNames) {
      await app.pressButton(name);
    }
  };

const openSearchResult = (query: string) => async (app: PreviewPage) => {
  await app.enterSearch(query);
  await app.getLocaleRows().first().click();
};

export const LOCALE_STATES: ScreenState[] = [
  {name: 'locale', expectedText: 'Manila time', isMain: true, reachState: pressOnLocaleDetail()},
  {name: 'locale-other-zone', expectedText: 'London time', reachState: openSearchResult('london')},
  {name: 'locale-long-text', expectedText: 'Manila time', isMain: true, reachState: openSearchResult('tanglaw hills')},
  {
    name: 'locale-no-schedule',
    expectedText: 'Times aren’t published',
    reachState: openSearchResult('montalban foothills'),
  },
  {name: 'calendar-added', expectedText: 'Added to your calendar', reachState: pressOnLocaleDetail(/^Add to calendar/)},
  {
    name: 'calendar-denied',
    expectedText: 'Calendar access is off',
    query: 'calendar=denied',
    reachState: pressOnLocaleDetail(/^Add to calendar/),
  },
  {
    name: 'calendar-missing',
    expectedText: 'No calendar to add to',
    query: 'calendar=missing',
    reachState: pressOnLocaleDetail(/^Add to calendar/),
  },
  {name: 'visit', expectedText: 'Save visit', isMain: true, reachState: pressOnLocaleDetail('Mark visited')},
  {
    name: 'visit-future-date',
    expectedText: 'A visit can’t be in the future',
    async reachState(app) {
      await pressOnLocaleDetail('Mark visited')(app);
      await app.selectOption('Pick a date');
      await app.page.getByLabel('Visit date').fill('2027-02-01');
    },
  },
  {
    name: 'visit-discard',
    expectedText: 'Discard your note?',
    async reachState(app) {
      await app.openNearbyLocale();
      await app.enterVisitNote('Met Ka Ana after the service');
      await app.pressButton('Close');
    },
  },
  {name: 'reminder-new', expectedText: 'Remind me before', isMain: true, reachState: pressOnLocaleDetail('Reminder')},
  {
    name: 'reminder-existing',
    expectedText: 'Reminder: 30 min before',
    query: 'timezone=America/Los_Angeles',
    reachState: pressOnLocaleDetail('Reminder', 'Save reminder', 'Reminder'),
  },
  {
    name: 'reminder-denied',
    expectedText: 'Enable notifications in Settings',
    query: 'notifications=denied',
    reachState: pressOnLocaleDetail('Reminder', 'Save reminder'),
  },
  {
    name: 'favorite-removal',
    expectedText: 'Remove this favorite?',
    async reachState(app) {
      await pressOnLocaleDetail('Reminder', 'Save reminder')(app);
      await app.page.getByTestId('favorite-toggle').click();
    },
  },
];
