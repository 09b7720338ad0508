import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/brand';
import { spacing } from '@/theme';

import Button, { type ButtonProps } from '../controls/Button';
import Text from '../Text';

interface EmptyViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further actions. */
  children?: ReactNode;
}

export default function EmptyView({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View aria-live="polite" style={styles.text}>
        <Text variant="headlineSmall" headingLevel={2} align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 340, gap: spacing.xs },
});
