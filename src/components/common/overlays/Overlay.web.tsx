import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlayProps';

function focusElement(element: Element | null): void {
  if (element instanceof HTMLElement) element.focus();
}

/** A modal layer over the whole page, which traps keyboard focus and restores it on closing. */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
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
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
