import {MAX_REMINDER_COUNT} from '../../../domain/reminder/reminderRules';
import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import type {SheetProps} from '../../modal/BottomSheet';
import {MessageModal, type MessageContent} from '../../modal/MessageModal';
import type {SaveProblem} from './useReminderForm';

interface Props extends SheetProps {
  problem: SaveProblem;
}

export function SaveProblemModal({problem, ...sheetProps}: Props) {
  const openAppSettings = useOpenAppSettings();

  const contents: Record<SaveProblem, MessageContent> = {
    denied: {
      title: 'Enable notifications in Settings',
      message: 'The reminder wasn’t saved, because notifications are off for Dalo.',
      action: {label: 'Open Settings', onPress: openAppSettings},
      closeLabel: 'Not now',
    },
    limitReached: {
      title: 'No room for another reminder',
      message: `You can keep up to ${MAX_REMINDER_COUNT} reminders. Delete one in Saved, then try again.`,
      closeLabel: 'OK',
    },
    failed: {
      title: 'Couldn’t save this change',
      message: 'Check that your phone has free storage, then try again.',
      closeLabel: 'OK',
    },
  };

  return <MessageModal {...contents[problem]} {...sheetProps} />;
}
