import {Appearance} from 'react-native';
import {createAppearanceController} from './createAppearanceController';

type Scheme = 'light' | 'dark' | null;

function setUpController(initialScheme: Scheme) {
  const listeners = new Set<(preferences: {colorScheme: Scheme}) => void>();
  const getColorScheme = jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(initialScheme);
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  jest.spyOn(Appearance, 'addChangeListener').mockImplementation(listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  const emitChange = (colorScheme: Scheme) => {
    getColorScheme.mockReturnValue(colorScheme);
    listeners.forEach(listener => listener({colorScheme}));
  };
  const saveThemePreference = jest.fn();
  const controller = createAppearanceController({saveThemePreference});

  return {controller, emitChange, saveThemePreference, setColorScheme};
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the %s preference as %s', (preference, expectedScheme) => {
  const {controller, setColorScheme} = setUpController('light');

  controller.applyThemePreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('mirrors the preference natively for the next launch', () => {
  const {controller, saveThemePreference} = setUpController('light');

  controller.applyThemePreference('dark');

  expect(saveThemePreference).toHaveBeenCalledWith('dark');
});

it('treats an unknown scheme as light', () => {
  expect(setUpController(null).controller.getColorScheme()).toBe('light');
});

it('replaces the stale override with the system scheme after a reset', () => {
  const {controller, emitChange} = setUpController('dark');
  const observedSchemes: string[] = [];
  controller.subscribeToColorScheme(() => observedSchemes.push(controller.getColorScheme()));

  controller.applyThemePreference('system');
  emitChange('light');

  expect(observedSchemes).toEqual(['light']);
});

it('stops notifying after unsubscribe', () => {
  const {controller, emitChange} = setUpController('light');
  const listener = jest.fn();

  controller.subscribeToColorScheme(listener)();
  emitChange('dark');

  expect(listener).not.toHaveBeenCalled();
});
