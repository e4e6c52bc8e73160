import {ScrollView} from 'react-native';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {SectionHeader} from '../../section/SectionHeader';
import {AboutRow} from './AboutRow';
import {DatasetRow} from './DatasetRow';
import {DiagnosticsRow} from './DiagnosticsRow';
import {PreferenceRows} from './PreferenceRows';
import {ThemePicker} from './ThemePicker';

export function SettingsScreen() {
  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
      <ScrollView>
        <SectionHeader title="Theme" />
        <ThemePicker />
        <SectionHeader title="Preferences" />
        <PreferenceRows />
        <SectionHeader title="Offline data" />
        <DatasetRow />
        <SectionHeader title="Privacy and about" />
        <DiagnosticsRow />
        <AboutRow />
      </ScrollView>
    </ScreenContainer>
  );
}
