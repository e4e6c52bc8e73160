import type {ScreenState} from './ScreenState';

/** Runs in the page. Removes the search index from the stored dataset. */
function corruptStoredDataset() {
  return new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = ({target: {result: database}}) => {
      const transaction = database.transaction('keyval', 'readwrite');
      const objectStore = transaction.objectStore('keyval');
      transaction.oncomplete = () => resolve(undefined);
      objectStore.get('dataset-a').onsuccess = ({target: {result: entries}}) => {
        entries.delete('searchIndex');
        objectStore.put(entries, 'dataset-a');
      };
    };
  });
}

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'welcome',
    expectedText: 'Welcome to Dalo',
    isMain: true,
    skipsInstall: true,
    reachState: app => app.launchApp(),
  },
  {
    name: 'location-request',
    expectedText: 'Private by design',
    isMain: true,
    skipsInstall: true,
    async reachState(app) {
      await app.launchApp();
      await app.pressButton('I understand');
    },
  },
  {
    name: 'dataset-loading',
    expectedText: 'Loading locales',
    skipsInstall: true,
    async reachState(app) {
      await app.page.addInitScript(() => Object.assign(window, {fetch: () => new Promise(() => {})}));
      await app.launchApp();
      await app.completeOnboarding();
    },
  },
  {
    name: 'dataset-failed',
    expectedText: "Couldn't load locales. Retry",
    skipsInstall: true,
    async reachState(app) {
      await app.launchApp('dataset=unreachable');
      await app.completeOnboarding();
    },
  },
  {
    name: 'render-error',
    expectedText: 'Something went wrong',
    async reachState(app) {
      await app.page.evaluate(corruptStoredDataset);
      await app.launchApp();
      await app.pressButton('Search by city');
    },
  },
];
