import type {PreviewPage} from '../support/PreviewPage';
import type {ScreenState} from './ScreenState';

async function pressMarkerInCity(app: PreviewPage, city: string) {
  await app.enterSearch(city);
  await app.pressButton(new RegExp(`^${city}, .* locales?$`));
  await app.page
    .getByTestId(/^map-pin-/)
    .last()
    .dispatchEvent('click');
}

export const MAP_STATES: ScreenState[] = [
  {name: 'map', expectedText: 'Search locale'},
  {name: 'map-world', expectedText: 'Search locale', query: 'location=denied'},
  {name: 'map-located', expectedText: 'Sampaguita Park', reachState: app => app.pressButton('Locate me')},
  {
    name: 'map-card',
    expectedText: 'Details',
    isMain: true,
    async reachState(app) {
      await app.pressButton('Locate me');
      await app.pressButton('Malaya Heights');
    },
  },
  {name: 'map-shared-coordinate', expectedText: 'locales here', reachState: app => pressMarkerInCity(app, 'Winnipeg')},
  {
    name: 'map-offline',
    expectedText: 'Map tiles unavailable offline',
    async reachState(app) {
      await app.launchApp('network=offline');
      await app.openTab('map');
    },
  },
  {
    name: 'map-denied',
    expectedText: 'Location is turned off',
    query: 'location=denied',
    reachState: app => app.pressButton('Locate me'),
  },
  {
    name: 'map-no-fix',
    expectedText: 'Couldn’t find your location',
    query: 'location=timeout',
    reachState: app => app.pressButton('Locate me'),
  },
  {
    name: 'map-locating',
    expectedText: 'Search locale',
    query: 'location=pending',
    reachState: app => app.pressButton('Locate me'),
  },
  {name: 'map-missing', expectedText: 'This version has no map', query: 'map=missing'},
  {name: 'search-suggestions', expectedText: 'Near you', reachState: app => app.enterSearch('')},
  {name: 'search-results', expectedText: /^Places$/, isMain: true, reachState: app => app.enterSearch('sta rosa')},
  {name: 'search-no-results', expectedText: 'No results', reachState: app => app.enterSearch('dubai')},
];
