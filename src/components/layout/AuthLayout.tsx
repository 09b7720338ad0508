import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text, useBreakpoint } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import AuthHero from './AuthHero';

interface AuthLayoutProps {
  title: string;
  description?: string;
  tagline?: string;
  /** Keeps the hero small on every phone, so that a long form's button is in view. */
  hasTallContent?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

const DEFAULT_TAGLINE = 'Know your distance.\nKeep your place on the course.';
const MEDIUM_HERO_MIN_WINDOW_HEIGHT = 740;

export default function AuthLayout({
  title,
  description,
  tagline = DEFAULT_TAGLINE,
  hasTallContent = false,
  onBack,
  children,
}: AuthLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWide = useBreakpoint() !== 'compact';
  const isTall = useWindowDimensions().height >= MEDIUM_HERO_MIN_WINDOW_HEIGHT;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <View style={styles.panes}>
        {isWide && <AuthHero size="large" tagline={tagline} />}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[isWide && styles.centered, { paddingBottom: insets.bottom }]}
        >
          {!isWide && (
            <AuthHero size={isTall && !hasTallContent ? 'medium' : 'small'} tagline={tagline} />
          )}
          <Column gap="md" style={styles.form}>
            <Row gap="xs">
              {onBack && (
                <IconButton icon="arrow-left" label="Back" onPress={onBack} style={styles.back} />
              )}
              <Text variant="headlineLarge" headingLevel={1} style={styles.fill}>
                {title}
              </Text>
            </Row>
            {description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
            {children}
          </Column>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.xxl },
  back: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
