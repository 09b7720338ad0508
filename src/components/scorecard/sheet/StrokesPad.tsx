import { MAX_STROKES } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlayerScore } from '../playerColumns';
import { formatScoreName } from '../scoreWording';
import StrokesKey, { KEY_HEIGHT, KEY_MARGIN } from './StrokesKey';
import type { Strokes } from './useHoleScoring';

interface StrokesPadProps {
  player: PlayerScore;
  onSelect: (strokes: Strokes) => void;
  onPageChange: () => void;
}

export const STROKES_PAD_HEIGHT = 2 * (KEY_HEIGHT + KEY_MARGIN);

const MIN_HIGH_STROKES = 10;
const TOP_ROW_STROKES = [1, 2, 3, 4, 5, 6];
const BOTTOM_ROW_STROKES = [7, 8, 9];
const HIGH_STROKES = range(MIN_HIGH_STROKES, MAX_STROKES + 1);

export default function StrokesPad({
  player: { card, label, score },
  onSelect,
  onPageChange,
}: StrokesPadProps): ReactElement {
  // The page belongs to one player, so that the next player starts on 1 to 9.
  const [highPageRoundId, setHighPageRoundId] = useState<string | null>(null);
  const isHighPage = highPageRoundId === card.roundId;
  const holedStrokes = score.status === 'holed' ? score.strokes : null;

  function togglePage(): void {
    setHighPageRoundId(isHighPage ? null : card.roundId);
    onPageChange();
  }

  function renderKey(strokes: number): ReactElement {
    return (
      <StrokesKey
        key={strokes}
        figure={String(strokes)}
        caption={formatScoreName(strokes, score.par)}
        isPar={strokes === score.par}
        isSelected={strokes === holedStrokes}
        onPress={() => onSelect(strokes)}
      />
    );
  }

  return (
    <View role="group" aria-label={`Strokes: ${label}`} style={styles.pad}>
      <View style={styles.row}>{(isHighPage ? HIGH_STROKES : TOP_ROW_STROKES).map(renderKey)}</View>
      <View style={styles.row}>
        {isHighPage ? (
          <StrokesKey caption="Back to 1–9" columnSpan={4} onPress={togglePage} />
        ) : (
          <>
            {BOTTOM_ROW_STROKES.map(renderKey)}
            <StrokesKey
              figure="10+"
              caption="More"
              isSelected={(holedStrokes ?? 0) >= MIN_HIGH_STROKES}
              onPress={togglePage}
            />
          </>
        )}
        <StrokesKey
          caption="Picked up"
          columnSpan={2}
          isSelected={score.status === 'picked_up'}
          onPress={() => onSelect('picked_up')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { margin: -KEY_MARGIN },
  row: { flexDirection: 'row' },
});
