import { calculateHoleLengthMeters, type CardHole, HOLES_PER_NINE } from '@fairpace/domain';
import { partition, sortBy } from 'es-toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Course, Scorecard } from '@/api/generated';
import { useLayoutHeight } from '@/components/common/useLayoutHeight';
import { setCardMode, useCardMode, useDistanceUnit } from '@/hooks/account/usePreferences';
import { spacing } from '@/theme';
import { convertDistance } from '@/utils';

import CardConfirmation from './CardConfirmation';
import { type CardMode, getEventCardMode } from './cardModes';
import CardModeSwitch from './CardModeSwitch';
import { listPlayerColumns } from './playerColumns';
import ScorecardHeaderRow from './ScorecardHeaderRow';
import ScorecardHoleRow, { ROW_HEIGHT } from './ScorecardHoleRow';
import ScorecardTotalRow from './ScorecardTotalRow';
import SideTotals from './SideTotals';

interface ScorecardGridProps {
  scorecard: Scorecard;
  /** For the holes' labels and lengths. */
  course: Course | undefined;
  ownRoundId: string;
  currentHoleNumber?: number;
  onHolePress: (holeNumber: number) => void;
}

/** Eighteen holes read like a printed card, whatever the starting hole. Nine are in playing order. */
function listRows(holes: CardHole[]): (CardHole | 'out' | 'in')[] {
  if (holes.length <= HOLES_PER_NINE) return holes;
  const [outHoles, inHoles] = partition(
    sortBy(holes, ['number']),
    ({ number }) => number <= HOLES_PER_NINE,
  );
  return [...outHoles, 'out', ...inHoles, 'in'];
}

/** The whole card. It scrolls to show the current hole and the one after it. */
export default function ScorecardGrid({
  scorecard,
  course,
  ownRoundId,
  currentHoleNumber,
  onHolePress,
}: ScorecardGridProps): ReactElement {
  const { event } = scorecard;
  const scrollView = useRef<ScrollView>(null);
  const unit = useDistanceUnit();
  const preferredMode = useCardMode();
  const [mode, setMode] = useState(event ? getEventCardMode(event) : preferredMode);
  const { height: availableHeight, onLayout } = useLayoutHeight(0);
  const columns = listPlayerColumns(scorecard, ownRoundId);
  const ownCard = columns[0]?.card;
  const rows = listRows(ownCard?.holes ?? []);
  const currentIndex = rows.findIndex(
    (row) => typeof row !== 'string' && row.number === currentHoleNumber,
  );

  useEffect(() => {
    const y = Math.max(0, (currentIndex + 2) * ROW_HEIGHT - availableHeight);
    scrollView.current?.scrollTo({ y, animated: false });
  }, [currentIndex, availableHeight]);

  function changeMode(newMode: CardMode): void {
    setMode(newMode);
    if (!event) setCardMode(newMode);
  }

  function renderHole(hole: CardHole): ReactElement {
    const courseHole = course?.holes.find(({ number }) => number === hole.number);
    const teeSet = course?.teeSets.find(({ name }) => name === ownCard?.teeSetName);
    const lengthMeters =
      teeSet?.lengthsMeters?.[hole.number - 1] ??
      (courseHole && calculateHoleLengthMeters(courseHole, teeSet?.id ?? null));
    return (
      <ScorecardHoleRow
        key={hole.number}
        hole={hole}
        label={courseHole?.label ?? String(hole.number)}
        length={lengthMeters && convertDistance(lengthMeters, unit)}
        columns={columns}
        mode={mode}
        isCurrent={hole.number === currentHoleNumber}
        onPress={() => onHolePress(hole.number)}
      />
    );
  }

  return (
    <>
      <CardModeSwitch value={mode} onChange={changeMode} />
      <ScorecardHeaderRow columns={columns} />
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        onLayout={onLayout}
        style={[styles.rows, { maxHeight: rows.length * ROW_HEIGHT }]}
      >
        {rows.map((row) =>
          typeof row === 'string' ? (
            <ScorecardTotalRow key={row} section={row} columns={columns} mode={mode} />
          ) : (
            renderHole(row)
          ),
        )}
      </ScrollView>
      <ScorecardTotalRow section="total" columns={columns} mode={mode} />
      {event && <SideTotals event={event} columns={columns} />}
      <CardConfirmation scorecard={scorecard} ownRoundId={ownRoundId} style={styles.confirmation} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  confirmation: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
