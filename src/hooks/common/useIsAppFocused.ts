import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocusState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsAppFocused(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
