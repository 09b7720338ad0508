import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamilies } from '@/theme';

interface StrongProps {
  children: ReactNode;
}

/** Emphasis inside a `Text`, whose size and colour it inherits. */
export default function Strong({ children }: StrongProps): ReactElement {
  return <Text style={styles.text}>{children}</Text>;
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.semiBold },
});
