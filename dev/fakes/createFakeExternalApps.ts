import type {ExternalApps} from '../../src/services/ExternalApps';

export interface FakeExternalApps extends ExternalApps {
  /** URL schemes that an installed app handles. */
  supportedSchemes: string[];
  /** The app's settings page is recorded as "app-settings:". */
  openedUrls: string[];
  sharedTexts: string[];
}

export function createFakeExternalApps(): FakeExternalApps {
  const externalApps: FakeExternalApps = {
    supportedSchemes: ['https:', 'maps:', 'app-settings:'],
    openedUrls: [],
    sharedTexts: [],
    openUrl(url) {
      if (!externalApps.supportedSchemes.some(scheme => url.startsWith(scheme))) {
        return Promise.reject(new Error(`No installed app handles "${url}"`));
      }
      externalApps.openedUrls.push(url);
      return Promise.resolve();
    },
    openAppSettings: () => externalApps.openUrl('app-settings:'),
    shareText(text) {
      externalApps.sharedTexts.push(text);
      return Promise.resolve();
    },
  };
  return externalApps;
}
