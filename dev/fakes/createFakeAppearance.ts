import type {ThemePreference} from '../../src/domain/settings/settingsSchema';
import type {AppearanceController} from '../../src/services/AppearanceController';
import type {ColorScheme} from '../../src/theme/colors';
import {createListenerSet} from './createListenerSet';

export interface FakeAppearance extends AppearanceController {
  appliedPreference: ThemePreference;
  setSystemScheme(scheme: ColorScheme): void;
}

export function createFakeAppearance(): FakeAppearance {
  const {addListener, notifyListeners} = createListenerSet();
  let systemScheme: ColorScheme = 'light';

  const appearance: FakeAppearance = {
    appliedPreference: 'system',
    applyThemePreference(preference) {
      appearance.appliedPreference = preference;
      notifyListeners();
    },
    // Like React Native's Appearance, it reports an override in place of the system's scheme.
    getColorScheme: () => (appearance.appliedPreference === 'system' ? systemScheme : appearance.appliedPreference),
    subscribeToColorScheme: addListener,
    setSystemScheme(scheme) {
      systemScheme = scheme;
      notifyListeners();
    },
  };
  return appearance;
}
