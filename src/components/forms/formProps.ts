import type { ReactNode } from 'react';

export interface FormProps {
  /** Called when Enter is pressed in a browser, in a field without `onSubmitEditing`. */
  onSubmit: () => void;
  /** Identifies the account to a password manager, when the form has no e-mail field. */
  username?: string;
  children: ReactNode;
}
