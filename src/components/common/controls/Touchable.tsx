import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '@/theme';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  /** The colour of the hover and press overlay; normally the content's colour. */
  overlayColor?: string;
  /** Marks the current item of a list or of the navigation. */
  isCurrent?: boolean;
  /** False for an item of a group that a browser's arrow keys reach, and its Tab key skips. */
  isTabStop?: boolean;
  /** For a stepper, where quick taps are meant. Any other control acts once on a double tap. */
  isRepeatable?: boolean;
  /** Shortens the time in which a second tap is ignored. */
  doubleTapIntervalMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const HOVERED_OPACITY = 0.07;
const PRESSED_OPACITY = 0.16;

/** The base of every control: a button that shows hover, press and keyboard focus. */
export default function Touchable({
  onPress,
  overlayColor,
  isCurrent,
  isTabStop = true,
  isRepeatable = false,
  doubleTapIntervalMs,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  const acceptPress = useDoubleTapGuard(doubleTapIntervalMs);
  const [isHovered, setIsHovered] = useState(false);
  const containerStyle = StyleSheet.flatten<ViewStyle>([styles.container, style]);
  const overlayStyle = {
    backgroundColor: overlayColor ?? colors.onSurface,
    borderRadius: containerStyle.borderRadius,
  };

  return (
    <Pressable
      role="button"
      // ARIA forbids `aria-selected` on a button, and phones do not support `aria-current`.
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      // On Android, a negative `tabIndex` would also hide the control from a hardware keyboard.
      tabIndex={Platform.OS === 'web' && !isTabStop ? -1 : undefined}
      onPress={(event) => {
        if (isRepeatable || acceptPress(event)) onPress();
      }}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={containerStyle}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.overlay,
                overlayStyle,
                { opacity: pressed ? PRESSED_OPACITY : HOVERED_OPACITY },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // An inset focus ring is not clipped by a card or a scroll view.
  container: { outlineOffset: -2 },
  overlay: { pointerEvents: 'none' },
});
