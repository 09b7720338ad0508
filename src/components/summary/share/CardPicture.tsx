import { listHoleScores } from '@fairpace/domain';
import { chunk } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import type { ReactElement, Ref } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import type { Course, RoundSummary } from '@/api/generated';
import { lightTheme } from '@/theme';
import { formatLocalDate, formatScoreToPar, joinDetails } from '@/utils';

import { describeRoundFigures } from '../summaryWording';
import PictureNine, { NINE_HEIGHT } from './PictureNine';
import PictureText from './PictureText';

interface CardPictureProps {
  summary: RoundSummary;
  nines: Course['nines'] | undefined;
  /** The displayed width and height. */
  size: number;
  ref: Ref<Svg>;
}

const SIZE = 360;
const MARGIN = 16;
const TEXT_X = 24;
const PANEL_PADDING = 9;
const PANEL_CENTRE_Y = 234;
const GROSS_DIGIT_WIDTH = 40;
const MAX_NAME_LENGTH = 30;
const MAX_DETAILS_LENGTH = 54;
// The picture leaves the app, so it does not follow the phone's theme.
const { colors } = lightTheme;

/** A square picture of the golfer's own card. It holds nothing of their partners. */
export default function CardPicture({ summary, nines, size, ref }: CardPictureProps): ReactElement {
  const { card, totals, courseName, playDate, teeSetName, isPersonalBest } = summary;
  const rows = chunk(listHoleScores(card), 9);
  const panelHeight = rows.length * NINE_HEIGHT + 2 * PANEL_PADDING;
  const panelY = PANEL_CENTRE_Y - panelHeight / 2;
  const toParX = TEXT_X + 12 + String(totals.gross).length * GROSS_DIGIT_WIDTH;
  const remark = isPersonalBest ? 'Personal best' : !totals.isComplete && `${totals.thru} holes`;
  const details = joinDetails(
    // A one-ball team's card has its members' names.
    card.teammateRoundIds.length === 0 && card.name,
    formatLocalDate(playDate, 'withYear'),
    teeSetName && `${teeSetName} tees`,
  );

  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect width={SIZE} height={SIZE} fill={colors.brand} />
      <Path d="M0 168C90 150 190 122 360 100V360H0Z" fill={colors.brandRaised} />
      <Ellipse cx={304} cy={132} rx={38} ry={8} fill={colors.hill} />
      <Path d="M304 132V78" stroke={colors.onBrand} strokeWidth={3} strokeLinecap="round" />
      <Path d="M305 77 332 88 305 99Z" fill={colors.accent} />
      <Path d="M0 262C120 236 240 286 360 250V360H0Z" fill={colors.brand} />

      <PictureText x={TEXT_X} y={40} size={22} fill={colors.onBrand}>
        {truncate(courseName, { length: MAX_NAME_LENGTH, omission: '…' })}
      </PictureText>
      <PictureText x={TEXT_X} y={58} size={11} font="regular" fill={colors.onBrandVariant}>
        {truncate(details, { length: MAX_DETAILS_LENGTH, omission: '…' })}
      </PictureText>
      <PictureText x={TEXT_X} y={134} size={76} fill={colors.onBrand}>
        {String(totals.gross)}
      </PictureText>
      <PictureText x={toParX} y={134} size={32} fill={colors.accent}>
        {formatScoreToPar(totals.toPar)}
      </PictureText>
      <PictureText x={toParX} y={100} size={12} font="semiBold" fill={colors.onBrand}>
        {remark || ''}
      </PictureText>

      <Rect
        x={MARGIN}
        y={panelY}
        width={SIZE - 2 * MARGIN}
        height={panelHeight}
        rx={16}
        fill={colors.surface}
      />
      {rows.map((scores, index) => (
        <PictureNine
          key={index}
          scores={scores}
          nines={nines}
          x={MARGIN + PANEL_PADDING}
          y={panelY + PANEL_PADDING + index * NINE_HEIGHT}
        />
      ))}
      <PictureText x={TEXT_X} y={340} size={11} font="regular" fill={colors.onBrandVariant}>
        {describeRoundFigures({ totals, time: null })}
      </PictureText>
      <PictureText x={SIZE - TEXT_X} y={341} size={17} textAnchor="end" fill={colors.accent}>
        Fairpace
      </PictureText>
    </Svg>
  );
}
