import type { CSSProperties, PropsWithChildren, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** react-native-web appends each `Modal` to the body, with a z-index of 9999. */
const LAYER_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  pointerEvents: 'none',
};

export default function ToastLayer({ children }: PropsWithChildren): ReactNode {
  return createPortal(<div style={LAYER_STYLE}>{children}</div>, document.body);
}
