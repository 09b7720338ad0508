import { HOLES_PER_NINE, type HoleScore, summarizeHoles, sumPars } from '@fairpace/domain';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatScoreToPar, MISSING_VALUE, NO_RETURN_ABBREVIATION } from '@/utils';

import { CARD_MODES, type CardMode } from './cardModes';
import type { PlayerColumn } from './playerColumns';
import { ROW_HEIGHT } from './ScorecardHoleRow';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';

/** Out is holes 1-9 and In is 10-18, whatever the starting hole. */
const SECTIONS = {
  out: { title: 'Out', includesScore: ({ holeNumber }: HoleScore) => holeNumber <= HOLES_PER_NINE },
  in: { title: 'In', includesScore: ({ holeNumber }: HoleScore) => holeNumber > HOLES_PER_NINE },
  total: { title: 'Total', includesScore: () => true },
};

interface ScorecardTotalRowProps {
  section: keyof typeof SECTIONS;
  columns: PlayerColumn[];
  mode: CardMode;
}

interface TotalTexts {
  figure: string;
  suffix?: string;
  caption?: string;
}

function getTotalTexts(scores: HoleScore[], mode: CardMode): TotalTexts {
  const totals = summarizeHoles(scores);
  const isNoReturn = scores.some(
    ({ status, strokes }) => status === 'picked_up' && strokes === null,
  );
  const gross = isNoReturn ? NO_RETURN_ABBREVIATION : String(totals.gross);
  if (totals.thru === 0 && !isNoReturn) return { figure: MISSING_VALUE };
  if (mode === 'points')
    return { figure: String(totals.points), suffix: 'pts', caption: `Gross ${gross}` };
  if (isNoReturn) return { figure: gross };
  const { getTotal, describeDetail } = CARD_MODES[mode];
  const total = getTotal(totals);
  return {
    figure: gross,
    suffix: formatScoreToPar(totals.toPar),
    caption: total === null ? undefined : upperFirst(describeDetail(total)),
  };
}

function describeTotal({ label, figure, suffix, caption }: PlayerColumn & TotalTexts): string {
  return `${label}: ${figure === MISSING_VALUE ? 'no score' : compact([figure, suffix, caption]).join(', ')}`;
}

function renderTotal({ figure, suffix, caption }: TotalTexts): ReactElement {
  const captionProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    allowFontScaling: false,
    numberOfLines: 1,
  } as const;
  return (
    <>
      <Row gap="xs" align="baseline">
        <Text variant="headlineSmall" allowFontScaling={false} style={styles.figureText}>
          {figure}
        </Text>
        {suffix !== undefined && <Text {...captionProps}>{suffix}</Text>}
      </Row>
      {caption !== undefined && <Text {...captionProps}>{caption}</Text>}
    </>
  );
}

export default function ScorecardTotalRow({
  section,
  columns,
  mode,
}: ScorecardTotalRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { title, includesScore } = SECTIONS[section];
  const players = columns.map((column) => ({
    ...column,
    ...getTotalTexts(column.scores.filter(includesScore), mode),
  }));
  const par = sumPars(columns[0]?.scores.filter(includesScore) ?? []);

  return (
    <ScorecardRow
      accessibilityLabel={[title, ...players.map(describeTotal)].join('. ')}
      heading={
        <>
          <Text variant="titleSmall" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
          >{`Par ${par}`}</Text>
        </>
      }
      players={players}
      renderPlayer={renderTotal}
      style={[styles.row, section !== 'total' && { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT },

  figureText: { lineHeight: 24 },
});
