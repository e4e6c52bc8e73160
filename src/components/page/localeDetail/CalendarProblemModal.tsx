import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import type {SheetProps} from '../../modal/BottomSheet';
import {MessageModal} from '../../modal/MessageModal';
import type {CalendarProblem} from './useAddToCalendar';

interface Props extends SheetProps {
  problem: CalendarProblem;
}

export function CalendarProblemModal({problem, ...sheetProps}: Props) {
  const openAppSettings = useOpenAppSettings();

  if (problem === 'noCalendar') {
    return (
      <MessageModal
        title="No calendar to add to"
        message="Nothing was added. Set up an account in your calendar app, then try again."
        closeLabel="OK"
        {...sheetProps}
      />
    );
  }
  return (
    <MessageModal
      title="Calendar access is off"
      message="Nothing was added. Allow calendar access in Settings so Dalo can add this service."
      action={{label: 'Open Settings', onPress: openAppSettings}}
      closeLabel="Not now"
      {...sheetProps}
    />
  );
}
