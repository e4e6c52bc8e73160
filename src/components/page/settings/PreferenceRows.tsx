import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import type {NavigationApp} from '../../../domain/settings/settingsSchema';
import {HAS_APPLE_MAPS, useNavigationApp} from '../../../hooks/settings/useNavigationApp';
import {useSetting} from '../../../hooks/settings/useSetting';
import type {Option} from '../../common/SegmentedControl';
import {OptionRow} from './OptionRow';

const APPLE_MAPS_OPTION: Option<NavigationApp> = {value: 'apple', label: 'Apple Maps'};
const GOOGLE_MAPS_OPTION: Option<NavigationApp> = {value: 'google', label: 'Google Maps'};
const NAVIGATION_APP_OPTIONS = HAS_APPLE_MAPS ? [APPLE_MAPS_OPTION, GOOGLE_MAPS_OPTION] : [GOOGLE_MAPS_OPTION];

const LANGUAGE_OPTIONS: Option<LanguageCode>[] = [
  {value: 'en', label: 'English'},
  {value: 'fil', label: 'Filipino'},
];

export function PreferenceRows() {
  const navigationApp = useNavigationApp();
  const [, setNavigationApp] = useSetting('navApp');
  const [languageCode, setLanguageCode] = useSetting('assistantLang');

  return (
    <>
      <OptionRow
        icon="directions"
        title="Navigation app"
        options={NAVIGATION_APP_OPTIONS}
        value={navigationApp}
        onChange={setNavigationApp}
      />
      <OptionRow
        icon="translate"
        title="Assistant language"
        options={LANGUAGE_OPTIONS}
        value={languageCode}
        onChange={setLanguageCode}
      />
    </>
  );
}
