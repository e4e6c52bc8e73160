import {useEffect} from 'react';
import Toast from 'react-native-toast-message';
import {findNextService} from '../../../domain/schedule/findNextService';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {Button} from '../../common/Button';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import type {StackScreenProps} from '../../navigator/routes';
import {EmptyState} from '../../section/EmptyState';
import {ReminderForm} from './ReminderForm';

export function ReminderEditorScreen({route: {params}, navigation}: StackScreenProps<'ReminderEditor'>) {
  const directory = useDirectory();
  const {nowMs, timezoneRules} = useTimeContext();
  const locale = directory.findLocaleById(params.localeId);
  const defaultSchedule = locale && (findNextService(locale, nowMs, timezoneRules)?.schedule ?? locale.schedules[0]);

  // A toast from the previous screen would cover the Save button.
  useEffect(() => Toast.hide(), []);

  // A save can finish after the user has already left this screen.
  const closeEditor = () => navigation.isFocused() && navigation.goBack();

  return (
    <ScreenContainer>
      <ScreenHeader title="Reminder" onBack={closeEditor} />
      {locale && defaultSchedule ? (
        <ReminderForm
          // A refresh may remove the selected service, so it restarts the form.
          key={directory.summary.version}
          locale={locale}
          defaultSchedule={defaultSchedule}
          replacedReminderId={params.replacedReminderId}
          onDone={closeEditor}
        />
      ) : (
        <EmptyState
          icon="bell-off"
          title="No schedule listed"
          message="This locale has no service to remind you about."
        >
          <Button label="Go back" variant="outlined" onPress={closeEditor} />
        </EmptyState>
      )}
    </ScreenContainer>
  );
}
