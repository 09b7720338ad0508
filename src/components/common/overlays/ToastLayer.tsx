import type { PropsWithChildren, ReactNode } from 'react';

/** On a phone, a toast follows the portal host in the tree, so it is already above every dialog. */
export default function ToastLayer({ children }: PropsWithChildren): ReactNode {
  return children;
}
