import { summarizeRound } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { useActiveRound } from '@/hooks/useActiveRound';
import { useOwnRanking } from '@/hooks/useEventRanking';
import { useOwnCard } from '@/hooks/useOwnCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { formatChipLabel } from './challengeWording';

/** The golfer's points and position in the open round. It opens the Challenge card. */
export default function ChallengeChip(): ReactElement {
  const { tones, shadows } = useAppTheme();
  const navigation = useRootNavigation();
  const { flight } = useActiveRound();
  const totals = summarizeRound(useOwnCard());
  const label = formatChipLabel(totals, useOwnRanking(flight.event?.id, totals));
  const color = tones.leader.onSolid;

  return (
    <Touchable
      aria-label={`Challenge card: ${label}`}
      overlayColor={color}
      onPress={() => navigation.navigate('Round', { screen: 'LiveChallenge' })}
      style={[styles.chip, { backgroundColor: tones.leader.solid, boxShadow: shadows.raised }]}
    >
      <Icon name="trophy" size={18} color={color} />
      <Text variant="labelLarge" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
