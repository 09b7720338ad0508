import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { FeedbackContext, type ConfirmOptions, type Feedback } from '@/hooks/common/useFeedback';

import Dialog from './Dialog';
import Toast, { type ToastContent } from './Toast';
import ToastLayer from './ToastLayer';

interface FeedbackProviderProps {
  children: ReactNode;
}

interface Confirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts dialogs, menus and toasts. Mount it below every provider that a dialog's content uses. */
export default function FeedbackProvider({ children }: FeedbackProviderProps): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [toast, setToast] = useState<ToastContent>();
  const dismissToast = useCallback(() => setToast(undefined), []);
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (options) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ ...options, resolve }));
      },
      showToast: (message, options) => setToast({ message, ...options }),
      dismissPersistentToast: () => setToast((shown) => (shown?.isPersistent ? undefined : shown)),
    }),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {children}
        {confirmation && (
          <Dialog
            title={confirmation.title}
            description={confirmation.message}
            dismissLabel={confirmation.cancelLabel}
            onDismiss={() => resolveConfirmation(false)}
            action={{
              label: confirmation.confirmLabel,
              variant: confirmation.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveConfirmation(true),
            }}
          />
        )}
      </Portal.Host>
      {toast && (
        <ToastLayer>
          <Toast toast={toast} onDismiss={dismissToast} />
        </ToastLayer>
      )}
    </FeedbackContext>
  );
}
