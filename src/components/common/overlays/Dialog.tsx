import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/theme';

import Button, { type ButtonProps } from '../controls/Button';
import { SurfaceColorContext } from '../contexts';
import Row from '../Row';
import Text from '../Text';
import DialogBody from './DialogBody';
import Overlay from './Overlay';

export interface DialogProps {
  title: string;
  description?: string;
  onDismiss: () => void;
  /** The main action. The dialog cannot be dismissed while it is busy. */
  action?: ButtonProps;
  /** Null omits the button. */
  dismissLabel?: string | null;
  maxWidth?: number;
  /** Pinned above the actions, so that it is visible at any scroll position. */
  notice?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export default function Dialog({
  title,
  description,
  onDismiss,
  action,
  dismissLabel = action ? 'Cancel' : 'Close',
  maxWidth = 460,
  notice,
  children,
}: DialogProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const insets = useSafeAreaInsets();

  function handleDismiss(): void {
    if (!action?.isBusy) onDismiss();
  }

  return (
    <Overlay label={title} onDismiss={handleDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View
            style={[
              styles.dialog,
              { maxWidth, backgroundColor: colors.surface, boxShadow: shadows.raised },
            ]}
          >
            {/* Takes the initial focus. On an ancestor, its blur would cancel the first gesture. */}
            <View tabIndex={-1} style={styles.title}>
              <Text variant="headlineMedium" headingLevel={2} numberOfLines={3}>
                {title}
              </Text>
            </View>
            <DialogBody contentStyle={styles.content}>
              {description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
              <SurfaceColorContext value="surface">{children}</SurfaceColorContext>
            </DialogBody>
            {Boolean(notice) && <View style={styles.content}>{notice}</View>}
            <Row wrap justify="flex-end" style={styles.actions}>
              {dismissLabel !== null && (
                <Button
                  variant="text"
                  label={dismissLabel}
                  isDisabled={action?.isBusy}
                  onPress={handleDismiss}
                />
              )}
              {action && <Button {...action} />}
            </Row>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.sheet,
  },
  title: {
    marginHorizontal: spacing.xxl,
    marginTop: spacing.xxl,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  actions: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md, paddingBottom: spacing.xl },
});
