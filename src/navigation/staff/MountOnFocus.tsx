import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

interface MountOnFocusProps {
  children: ReactNode;
}

/** Renders nothing until its route is focused for the first time. */
export default function MountOnFocus({ children }: MountOnFocusProps): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
