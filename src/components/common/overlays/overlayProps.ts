import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** Called for the Escape key, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}
