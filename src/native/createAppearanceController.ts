import {Appearance} from 'react-native';
import type {AppearanceController} from '../services/AppearanceController';
import type {Spec as PlatformModule} from './specs/NativeDaloPlatform';

export function createAppearanceController(
  platformModule: Pick<PlatformModule, 'saveThemePreference'>,
): AppearanceController {
  return {
    applyThemePreference(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
      platformModule.saveThemePreference(preference);
    },

    // Just after a reset to system, Appearance still returns the override. A change event follows if the system's
    // scheme differs from it, so the value is read on each call and never cached here.
    getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),

    subscribeToColorScheme(listener) {
      const subscription = Appearance.addChangeListener(() => listener());
      return () => subscription.remove();
    },
  };
}
