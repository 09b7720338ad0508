import { useConfirm } from './useFeedback';

/** Returns a function that resolves to whether the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
