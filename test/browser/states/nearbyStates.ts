import type {ScreenState} from './ScreenState';

export const NEARBY_STATES: ScreenState[] = [
  {
    name: 'nearby-start',
    expectedText: 'Find a locale near you',
    isMain: true,
    reachState: app => app.openTab('nearby'),
  },
  {name: 'nearby', expectedText: 'Next 19 nearest', isMain: true, reachState: app => app.findNearby()},
  {
    name: 'nearby-locating',
    expectedText: 'Finding your location',
    query: 'location=pending',
    reachState: app => app.findNearby(),
  },
  {
    name: 'nearby-no-fix',
    expectedText: 'Couldn’t find your location',
    query: 'location=timeout',
    reachState: app => app.findNearby(),
  },
  {
    name: 'nearby-expired-fix',
    expectedText: 'This is where you were',
    query: 'location=expired',
    reachState: app => app.findNearby(),
  },
  {
    name: 'nearby-denied',
    expectedText: 'Using saved data from Jan 6, 2027',
    isMain: true,
    reachState: app => app.launchApp('location=denied&dataset=bad-checksum'),
  },
  {
    name: 'nearby-distant',
    expectedText: 'none within 50 km',
    query: 'position=25.2048,55.2708&timezone=Asia/Dubai',
    reachState: app => app.findNearby(),
  },
  {
    name: 'nearby-city',
    expectedText: 'Near Tokyo',
    query: 'location=denied',
    async reachState(app) {
      await app.openTab('nearby');
      await app.pressButton('City or town');
      await app.page.getByTestId('search-input').fill('tokyo');
      await app.pressButton(/^Tokyo, .* locales?$/);
    },
  },
  {
    name: 'nearby-languages',
    expectedText: /^Service language$/,
    async reachState(app) {
      await app.findNearby();
      await app.pressButton(/^Service language/);
    },
  },
  {
    name: 'nearby-no-match',
    expectedText: 'No matching services',
    query: 'now=2027-01-11T09:00:00Z',
    async reachState(app) {
      await app.findNearby();
      await app.selectOption('Today');
      await app.pressButton(/^Service language/);
      await app.selectOption('German');
    },
  },
  {
    name: 'nearby-approximate',
    expectedText: 'is approximate',
    query: 'location=approximate&units=imperial',
    reachState: app => app.findNearby(),
  },
];
