import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const UNDO_VISIBILITY_MS = 8000;

export const SAVE_FAILED_MESSAGE = 'Couldn’t save this change. Please try again.';

export interface ToastContent {
  message: string;
  tone: 'success' | 'error';
  action?: {label: string; onPress: () => void};
}

function presentToast(content: ToastContent, visibilityTime?: number): void {
  Toast.show({type: 'themed', props: content, visibilityTime});
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showToast(message: string, tone: ToastContent['tone'] = 'success'): void {
  presentToast({message, tone});
}

/** Runs a user's action, and shows errorMessage when it throws or rejects. */
export function runWithErrorToast(action: () => unknown, errorMessage = SAVE_FAILED_MESSAGE): void {
  new Promise(resolve => resolve(action())).catch((error: unknown) => {
    console.warn('User action failed', error);
    showToast(errorMessage, 'error');
  });
}

export function showUndoToast(message: string, undoAction: () => unknown): void {
  const action = {label: 'Undo', onPress: () => runWithErrorToast(undoAction)};
  presentToast({message, tone: 'success', action}, UNDO_VISIBILITY_MS);
}
