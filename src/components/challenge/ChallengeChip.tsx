import { scoreCompetitor } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { setOpacity } from '@/components/map/colors';
import { listOwnSide, listPlayerColumns } from '@/components/scorecard/playerColumns';
import { useCardMode } from '@/hooks/account/usePreferences';
import { useOwnRanking } from '@/hooks/events/useEventRanking';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { formatChipLabel } from './challengeWording';
import { getOpenFlightRules } from './flightRanking';

/** The golfer's points and position in the open flight. It opens the Challenge card. */
export default function ChallengeChip(): ReactElement {
  const { tones, map } = useAppTheme();
  const navigation = useRootNavigation();
  const { flight, roundId } = useActiveFlight();
  const scorecard = useScorecard();
  const prefersPoints = useCardMode() === 'points';
  const rules = scorecard.event ?? getOpenFlightRules(prefersPoints ? 'stableford' : 'fairway');
  const score = scoreCompetitor(
    listOwnSide(listPlayerColumns(scorecard, roundId)).map(({ card }) => card),
    rules,
  );
  const label = formatChipLabel(score, rules, useOwnRanking(flight.event?.id, score));
  const color = map.onLabel;

  return (
    <Touchable
      aria-label={`Challenge card: ${label}`}
      overlayColor={color}
      onPress={() => navigation.navigate('Round', { screen: 'LiveChallenge' })}
      style={[styles.chip, { backgroundColor: setOpacity(map.label, 0.6) }]}
    >
      <Icon name="trophy" size={16} color={tones.leader.solid} />
      <Text variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ color }}>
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
