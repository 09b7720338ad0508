import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { CARD_MODES, type CardMode } from './cardModes';

interface CardModeSwitchProps {
  value: CardMode;
  onChange: (mode: CardMode) => void;
}

const MODES: CardMode[] = ['putts', 'net', 'points'];

/** Continues the screen's header. */
export default function CardModeSwitch({ value, onChange }: CardModeSwitchProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.brand }]}>
      <Row
        role="radiogroup"
        aria-label="Beside each score"
        style={[styles.track, { backgroundColor: colors.brandRaised }]}
      >
        {MODES.map((mode) => {
          const isChecked = mode === value;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-label={`Show ${CARD_MODES[mode].label.toLowerCase()}`}
              aria-checked={isChecked}
              isTabStop={isChecked}
              overlayColor={colors.onBrand}
              onPress={() => onChange(mode)}
              style={styles.target}
            >
              <View style={[styles.segment, isChecked && { backgroundColor: colors.accent }]}>
                <Text
                  variant="titleSmall"
                  color={isChecked ? 'onAccent' : 'onBrand'}
                  maxFontSizeMultiplier={1.3}
                >
                  {CARD_MODES[mode].label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  track: { borderRadius: radii.pill },
  target: { flex: 1, height: MIN_TOUCH_SIZE, padding: spacing.xs, borderRadius: radii.pill },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
