import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

import { SurfaceColorContext } from './contexts';
import SectionHeading from './SectionHeading';
import Touchable from './controls/Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Shown at the end of the title's row. */
  trailing?: ReactNode;
  color?: 'surface' | 'brand' | 'selected';
  /** Removes the padding, for rows and tables that reach the card's edges. */
  isFlush?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function Card({
  title,
  subtitle,
  trailing,
  color = 'surface',
  isFlush = false,
  isSelected,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    {
      backgroundColor: colors[color],
      boxShadow: isSelected ? `0 0 0 2px ${colors.primary}` : shadows.card,
    },
    style,
  ];
  const content = (
    <SurfaceColorContext value={color}>
      {title !== undefined && (
        <SectionHeading
          title={title}
          subtitle={subtitle}
          trailing={trailing}
          style={isFlush && styles.flushHeading}
        />
      )}
      {children}
    </SurfaceColorContext>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isCurrent={isSelected}
      onPress={onPress}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  flushHeading: { padding: spacing.lg, paddingBottom: spacing.sm },
});
