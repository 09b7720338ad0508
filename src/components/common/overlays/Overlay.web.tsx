import { without } from 'es-toolkit';
import { type ReactElement, useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { OverlayProps } from './overlayProps';

/** The ids of the mounted overlays, from the bottom to the top. */
const overlayIdsStore = createStore<string[]>(() => []);

function useIsBelowOverlay(): boolean {
  const id = useId();
  useEffect(() => {
    overlayIdsStore.setState((ids) => [...ids, id], true);
    return () => overlayIdsStore.setState((ids) => without(ids, id), true);
  }, [id]);
  return useStore(overlayIdsStore, (ids) => ids.slice(0, -1).includes(id));
}

function focusElement(element: Element | null): void {
  if (element instanceof HTMLElement) element.focus();
}

/** A modal layer over the whole page, which traps keyboard focus and restores it on closing. */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  // Below another `Modal`, one loses its dialog role but would still be read by screen readers.
  const isBelowOverlay = useIsBelowOverlay();
  // `Modal` reads the opener in an effect, when an `autoFocus` field already has the focus.
  const [opener] = useState(() => document.activeElement);
  const autoFocusedElement = useRef<Element>(null);

  useLayoutEffect(() => {
    if (document.activeElement !== opener) autoFocusedElement.current = document.activeElement;
  }, [opener]);

  useEffect(() => {
    // A menu that closed in the same commit has moved the focus back to its anchor.
    focusElement(autoFocusedElement.current);
    return () => focusElement(opener);
  }, [opener]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isBelowOverlay} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
