import {z} from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  navApp: z.enum(['apple', 'google']),
  assistantLang: z.enum(['en', 'fil']),
  diagnosticsEnabled: z.boolean(),
  /** The first-launch step to show next. */
  onboardingStep: z.enum(['notice', 'location', 'complete']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type NavigationApp = Settings['navApp'];
