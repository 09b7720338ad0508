import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import type { PlayerColumn } from './playerColumns';

interface ScorecardRowProps<Player> {
  hole: ReactNode;
  par: ReactNode;
  strokeIndex?: ReactNode;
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
  hole,
  par,
  strokeIndex,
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
      <View style={styles.hole}>{hole}</View>
      <View style={styles.holeDetail}>{par}</View>
      <View style={styles.holeDetail}>{strokeIndex}</View>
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
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  hole: { width: 40, alignItems: 'center' },
  holeDetail: { width: 28, alignItems: 'center' },
  player: { flex: 1, alignItems: 'center' },
});
