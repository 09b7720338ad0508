import { createContext, use } from 'react';

import type { IconName } from '@/theme';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastOptions {
  isError?: boolean;
  /** Stays until it is dismissed or the next action starts. It replaces `action`. */
  isPersistent?: boolean;
  /** For a message that reports neither a success nor an error. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export interface Feedback {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showToast: (message: string, options?: ToastOptions) => void;
  dismissPersistentToast: () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useConfirm and useToast require a FeedbackProvider ancestor.');
  return feedback;
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Feedback['confirm'] {
  return useFeedback().confirm;
}

export function useToast(): Feedback['showToast'] {
  return useFeedback().showToast;
}
