import {
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

/**
 * A form for a record that colleagues also change. Its untouched fields follow `values`, so that
 * saving it does not revert what was saved while it was open.
 */
export function useEditForm<Values extends FieldValues, Output = Values>(
  props: Pick<UseFormProps<Values, unknown, Output>, 'resolver' | 'values'>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm({ ...props, resetOptions: { keepDirtyValues: true, keepErrors: true } });
  // react-hook-form tracks only the state that a component reads, and `keepDirtyValues` needs this.
  void useFormState({ control: form.control }).dirtyFields;
  return form;
}
