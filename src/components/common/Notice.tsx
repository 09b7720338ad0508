import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme, type Tone } from '@/theme';

import Button, { type ButtonProps } from './controls/Button';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Text from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  /** Text, which may contain `Strong`. */
  children: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  ok: 'check-circle-outline',
  warning: 'alert-outline',
  behind: 'alert-circle-outline',
  neutral: 'information-outline',
  info: 'information-outline',
  leader: 'crown',
};

export default function Notice({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  action,
  style,
  children,
}: NoticeProps): ReactElement {
  const { tint, text } = useAppTheme().tones[tone];

  return (
    <Row wrap justify="flex-end" style={[styles.notice, { backgroundColor: tint }, style]}>
      <Row
        accessible
        role={tone === 'behind' ? 'alert' : 'status'}
        aria-live="polite"
        gap="md"
        style={styles.message}
      >
        <Icon name={icon} size={22} color={text} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="titleSmall" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone}>{children}</Text>
        </View>
      </Row>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  text: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
