import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useReducedMotion } from '@/theme';

import PulseView from './PulseView';

interface LoadingViewProps {
  /** Skeletons in the shape of the content. */
  children: ReactNode;
}

export default function LoadingView({ children }: LoadingViewProps): ReactElement {
  const Container = useReducedMotion() ? View : PulseView;

  return (
    <Container accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
});
