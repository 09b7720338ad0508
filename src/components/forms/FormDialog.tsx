import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Dialog, type DialogProps } from '@/components/common';
import { useConfirmDiscard } from '@/hooks/common/useConfirmDiscard';

import Form from './Form';
import FormError from './FormError';

interface FormDialogProps<Values extends FieldValues, Output> extends Omit<DialogProps, 'notice'> {
  control: Control<Values, unknown, Output>;
  /** The submit mutation's `error`. */
  error?: unknown;
  /** The account whose password the form sets. */
  username?: string;
}

/** A dialog that shows a failed save, and asks before it discards edited fields. */
export default function FormDialog<Values extends FieldValues, Output>({
  control,
  error,
  onDismiss,
  username,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard();

  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  function submitForm(): void {
    const { action } = dialogProps;
    if (action && !action.isBusy && !action.isDisabled) action.onPress();
  }

  return (
    <Dialog
      {...dialogProps}
      notice={Boolean(error) && <FormError error={error} />}
      onDismiss={handleDismiss}
    >
      <Form username={username} onSubmit={submitForm}>
        {children}
      </Form>
    </Dialog>
  );
}
