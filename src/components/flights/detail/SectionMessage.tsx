import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/theme';

interface SectionMessageProps {
  text: string;
}

export default function SectionMessage({ text }: SectionMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text color="onSurfaceVariant" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingTop: spacing.sm },
});
