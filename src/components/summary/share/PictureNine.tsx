import {
  type CourseDraft,
  getNineIndex,
  getNumberInNine,
  type HoleScore,
  summarizeHoles,
} from '@fairpace/domain';
import truncate from 'es-toolkit/compat/truncate';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { lightTheme } from '@/theme';

import PictureText from './PictureText';

interface PictureNineProps {
  /** At most nine. */
  scores: HoleScore[];
  nines: CourseDraft['nines'];
  x: number;
  y: number;
}

export const NINE_HEIGHT = 68;
const COLUMN_WIDTH = 31;
const MARK_SIZE = 25;
const TOTAL_COLUMN_INDEX = 9;
const NINE_TITLES = ['Out', 'In'];
const MAX_NINE_NAME_LENGTH = 6;
const { colors } = lightTheme;

/** The shapes of the app's scorecard: a circle under par, and a square over it. */
function renderScore({ status, strokes, toPar }: HoleScore): ReactElement {
  const isFilled = status === 'holed' && toPar !== null && toPar !== 0 && toPar !== 1;
  const isUnderPar = toPar !== null && toPar < 0;
  const fill = isUnderPar ? colors.scoreUnderPar : colors.scoreOverPar;
  return (
    <>
      {toPar !== null && toPar !== 0 && (
        <Rect
          x={-MARK_SIZE / 2}
          y={32}
          width={MARK_SIZE}
          height={MARK_SIZE}
          rx={isUnderPar ? MARK_SIZE / 2 : 5}
          fill={isFilled ? fill : 'none'}
          stroke={isFilled ? 'none' : colors.onSurfaceVariant}
          strokeDasharray={status === 'holed' ? undefined : [2, 2]}
        />
      )}
      <PictureText
        y={51}
        size={18}
        textAnchor="middle"
        fill={isFilled ? colors.onScore : colors.onSurface}
      >
        {String(strokes ?? '·')}
      </PictureText>
    </>
  );
}

function renderHeading(title: string, par: number): ReactElement {
  return (
    <>
      <PictureText y={12} size={12} textAnchor="middle" fill={colors.onSurface}>
        {title}
      </PictureText>
      <PictureText
        y={25}
        size={9}
        font="regular"
        textAnchor="middle"
        fill={colors.onSurfaceVariant}
      >
        {String(par)}
      </PictureText>
    </>
  );
}

/** One row of the shared card: hole numbers, pars, strokes and their total. */
export default function PictureNine({ scores, nines, x, y }: PictureNineProps): ReactElement {
  const { gross, par, thru } = summarizeHoles(scores);
  const nineIndexes = new Set(scores.map(({ holeNumber }) => getNineIndex(holeNumber)));
  // A round from another hole than 1 or 10 has holes of both nines in one row.
  const [nineIndex = -1] = nineIndexes.size === 1 ? nineIndexes : [];
  const nineName = nines?.[nineIndex]?.name;
  const totalTitle = nineName
    ? truncate(nineName, { length: MAX_NINE_NAME_LENGTH, omission: '.' })
    : (NINE_TITLES[nineIndex] ?? 'Total');
  const getTransform = (index: number): string =>
    `translate(${x + (index + 0.5) * COLUMN_WIDTH} ${y})`;

  return (
    <>
      {scores.map((score, index) => (
        <G key={score.holeNumber} transform={getTransform(index)}>
          {renderHeading(
            String(nineName ? getNumberInNine(score.holeNumber) : score.holeNumber),
            score.par,
          )}
          {renderScore(score)}
        </G>
      ))}
      <G transform={getTransform(TOTAL_COLUMN_INDEX)}>
        {renderHeading(totalTitle, par)}
        <PictureText y={52} size={21} textAnchor="middle" fill={colors.brand}>
          {thru > 0 ? String(gross) : '·'}
        </PictureText>
      </G>
    </>
  );
}
