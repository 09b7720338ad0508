import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import type { PlayerColumn } from './playerColumns';

interface ScorecardRowProps<Player> {
  heading: ReactNode;
  players: Player[];
  renderPlayer: (player: Player) => ReactNode;
  /** Makes screen readers read the row as one item. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The columns are too narrow for larger text. */
export const MAX_GRID_FONT_SCALE = 1.15;

/** The column layout that all rows of the card share. */
export default function ScorecardRow<Player extends PlayerColumn>({
  heading,
  players,
  renderPlayer,
  accessibilityLabel,
  style,
}: ScorecardRowProps<Player>): ReactElement {
  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.row, style]}
    >
      <View style={styles.heading}>{heading}</View>
      {players.map((player) => (
        <View key={player.card.roundId} style={styles.player}>
          {renderPlayer(player)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  heading: { width: 74 },
  player: { flex: 1, alignItems: 'center' },
});
