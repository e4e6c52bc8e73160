import type {Settings} from './settingsSchema';

const FILIPINO_LANGUAGE_CODES = ['fil', 'tl'];

export function getDefaultSettings(deviceLanguageCode: string): Settings {
  return {
    theme: 'system',
    navApp: 'apple',
    assistantLang: FILIPINO_LANGUAGE_CODES.includes(deviceLanguageCode) ? 'fil' : 'en',
    diagnosticsEnabled: false,
    onboardingStep: 'notice',
  };
}
