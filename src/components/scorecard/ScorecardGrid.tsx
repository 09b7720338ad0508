import type { CardHole } from '@fairpace/domain';
import { clamp, sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Scorecard } from '@/api/generated';

import { listPlayerColumns } from './playerColumns';
import ScorecardHeaderRow from './ScorecardHeaderRow';
import ScorecardHoleRow from './ScorecardHoleRow';
import ScorecardTotalRow from './ScorecardTotalRow';

interface ScorecardGridProps {
  scorecard: Scorecard;
  ownRoundId: string;
  currentHoleNumber?: number;
  onHolePress: (holeNumber: number) => void;
}

const HOLES_PER_NINE = 9;
const MIN_ROW_HEIGHT = 18;
const MAX_ROW_HEIGHT = 64;
const TOTAL_ROW_HEIGHT = 44;

/** Eighteen holes read like a printed card, whatever the starting hole. Nine are in playing order. */
function listRows(holes: CardHole[]): (CardHole | 'out' | 'in')[] {
  if (holes.length <= HOLES_PER_NINE) return holes;
  const sortedHoles = sortBy(holes, ['number']);
  return [
    ...sortedHoles.slice(0, HOLES_PER_NINE),
    'out',
    ...sortedHoles.slice(HOLES_PER_NINE),
    'in',
  ];
}

/** The whole card, with rows that share the height of its parent. */
export default function ScorecardGrid({
  scorecard,
  ownRoundId,
  currentHoleNumber,
  onHolePress,
}: ScorecardGridProps): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(0);
  const columns = listPlayerColumns(scorecard.players, ownRoundId);
  const rows = listRows(columns[0]?.card.holes ?? []);
  const rowHeight = clamp(availableHeight / rows.length, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);

  return (
    <>
      <ScorecardHeaderRow columns={columns} />
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        style={[styles.rows, { maxHeight: rows.length * MAX_ROW_HEIGHT }]}
      >
        {rows.map((row) =>
          typeof row === 'string' ? (
            <ScorecardTotalRow key={row} section={row} columns={columns} height={rowHeight} />
          ) : (
            <ScorecardHoleRow
              key={row.number}
              hole={row}
              columns={columns}
              height={rowHeight}
              isCurrent={row.number === currentHoleNumber}
              onPress={() => onHolePress(row.number)}
            />
          ),
        )}
      </ScrollView>
      <ScorecardTotalRow section="total" columns={columns} height={TOTAL_ROW_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
});
