import { Keyboard } from 'react-native';

import { type Confirmation, type SnackbarAction, useFeedbackStore } from '@/stores/feedback';

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useFeedbackStore.setState(({ snackbar }) => ({ snackbar: { id: (snackbar?.id ?? 0) + 1, message, action } }));
}

/** Shows a dialog and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  // On a small phone, the keyboard would cover the dialog's buttons.
  Keyboard.dismiss();
  useFeedbackStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) => useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } }));
}
