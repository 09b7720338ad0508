import type { CardHole } from '@fairpace/domain';
import { clamp, sortBy } from 'es-toolkit';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Scorecard } from '@/api/generated';
import { useLayoutHeight } from '@/components/common/useLayoutHeight';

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
/** The marks grow with their rows. Beyond this scale, those of neighbouring players would touch. */
const MAX_ROW_FONT_SCALE = 1.6;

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

/** The whole card, with rows that share the height of its parent. They scroll if they do not fit. */
export default function ScorecardGrid({
  scorecard,
  ownRoundId,
  currentHoleNumber,
  onHolePress,
}: ScorecardGridProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const { height: availableHeight, onLayout } = useLayoutHeight(0);
  const minRowHeight =
    MIN_ROW_HEIGHT * clamp(useWindowDimensions().fontScale, 1, MAX_ROW_FONT_SCALE);
  const columns = listPlayerColumns(scorecard.players, ownRoundId);
  const rows = listRows(columns[0]?.card.holes ?? []);
  const rowHeight = clamp(availableHeight / rows.length, minRowHeight, MAX_ROW_HEIGHT);
  const currentIndex = rows.findIndex(
    (row) => typeof row !== 'string' && row.number === currentHoleNumber,
  );

  useEffect(() => {
    const y = Math.max(0, (currentIndex + 1) * rowHeight - availableHeight);
    scrollView.current?.scrollTo({ y, animated: false });
  }, [currentIndex, rowHeight, availableHeight]);

  return (
    <>
      <ScorecardHeaderRow columns={columns} />
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        onLayout={onLayout}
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
      <ScorecardTotalRow section="total" columns={columns} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
});
