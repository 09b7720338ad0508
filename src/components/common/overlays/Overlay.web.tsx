import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlayProps';

/** A modal layer over the whole page, which traps keyboard focus and restores it on closing. */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
