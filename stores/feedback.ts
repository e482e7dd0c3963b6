import { create } from 'zustand';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  snackbar: { id: number; message: string; action?: SnackbarAction } | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ snackbar: null, confirmation: null }));
