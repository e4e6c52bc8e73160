import type {ThemePreference} from '../domain/settings/settingsSchema';
import type {ColorScheme} from '../theme/colors';
import type {Unsubscribe} from './Unsubscribe';

export interface AppearanceController {
  /** Applies preference to the UI that the system draws: dialogs, keyboard, pickers, system bars, launch screen. */
  applyThemePreference: (preference: ThemePreference) => void;
  /** Returns the system's scheme. Meaningful only while the applied preference is system. */
  getColorScheme: () => ColorScheme;
  subscribeToColorScheme: (listener: () => void) => Unsubscribe;
}
