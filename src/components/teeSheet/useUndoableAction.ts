import { useActionRunner, useToast } from '@/components/common';

type SendRequest = () => Promise<unknown>;

interface UndoableActions {
  /** Sends the request, and confirms it in a toast that offers Undo. */
  runAction: (successMessage: string, sendRequest: SendRequest, undoRequest: SendRequest) => void;
  /** The same toast, for a request that a form has sent. */
  offerUndo: (successMessage: string, undoRequest: SendRequest) => void;
}

export function useUndoableAction(): UndoableActions {
  const runRequest = useActionRunner();
  const showToast = useToast();
  const createUndoAction = (sendRequest: SendRequest): { label: string; onPress: () => void } => ({
    label: 'Undo',
    onPress: () => runRequest({ sendRequest, successMessage: 'Undone' }),
  });
  return {
    runAction: (successMessage, sendRequest, undoRequest) =>
      runRequest({ sendRequest, successMessage, successAction: createUndoAction(undoRequest) }),
    offerUndo: (successMessage, undoRequest) =>
      showToast(successMessage, { action: createUndoAction(undoRequest) }),
  };
}
