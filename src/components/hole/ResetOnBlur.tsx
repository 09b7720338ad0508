import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';

interface ResetOnBlurProps {
  children: ReactNode;
}

/** Remounts `children` with the screen's focus, so that their dialogs never cover another screen. */
export default function ResetOnBlur({ children }: ResetOnBlurProps): ReactElement {
  return <Fragment key={useIsFocused() ? 'focused' : 'blurred'}>{children}</Fragment>;
}
