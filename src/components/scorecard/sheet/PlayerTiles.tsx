import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { MISSING_VALUE } from '@/utils';

import type { PlayerScore } from '../playerColumns';
import { describeStrokes } from '../scoreWording';

interface PlayerTilesProps {
  players: PlayerScore[];
  selectedPlayer: PlayerScore | undefined;
  onSelect: (player: PlayerScore) => void;
}

export default function PlayerTiles({
  players,
  selectedPlayer,
  onSelect,
}: PlayerTilesProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Row role="radiogroup" aria-label="Player" align="stretch">
      {players.map((player) => {
        const { card, label, score } = player;
        const isSelected = player === selectedPlayer;
        const color = isSelected ? 'onPrimary' : 'onSurface';
        return (
          <Touchable
            key={card.roundId}
            role="radio"
            aria-label={`${label}: ${describeStrokes(score)}`}
            aria-checked={isSelected}
            isTabStop={player === (selectedPlayer ?? players[0])}
            overlayColor={colors[color]}
            onPress={() => onSelect(player)}
            style={[
              styles.tile,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <Text
              variant="labelMedium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
            <Row gap="xs">
              <Text variant="headlineMedium" color={color} style={styles.strokes}>
                {score.strokes ?? (score.status === 'picked_up' ? '×' : MISSING_VALUE)}
              </Text>
              {score.isLocked && <Icon name="lock" size={14} color={colors[color]} />}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.banner,
  },
  strokes: { lineHeight: 28 },
});
