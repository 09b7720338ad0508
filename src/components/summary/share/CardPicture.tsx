import { listHoleScores } from '@fairpace/domain';
import { chunk } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { ReactElement, Ref } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { RoundSummary } from '@/api/generated';
import { lightTheme } from '@/theme';
import { formatLocalDate, formatScoreToPar, joinDetails } from '@/utils';

import { describeRoundFigures } from '../summaryWording';
import PictureNine, { NINE_HEIGHT } from './PictureNine';
import PictureText from './PictureText';

interface CardPictureProps {
  summary: RoundSummary;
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
// The picture leaves the app, so it does not follow the phone's theme.
const { colors } = lightTheme;

/** A square picture of the golfer's own card. It holds nothing of their partners. */
export default function CardPicture({ summary, size, ref }: CardPictureProps): ReactElement {
  const { card, totals, courseName, playDate, teeSetName, isPersonalBest } = summary;
  const nines = chunk(listHoleScores(card), 9);
  const panelHeight = nines.length * NINE_HEIGHT + 2 * PANEL_PADDING;
  const panelY = PANEL_CENTRE_Y - panelHeight / 2;
  const toParX = TEXT_X + 12 + String(totals.gross).length * GROSS_DIGIT_WIDTH;
  const remark = isPersonalBest ? 'Personal best' : !totals.isComplete && `${totals.thru} holes`;

  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect width={SIZE} height={SIZE} fill={colors.brand} />
      <Path d="M0 200C90 150 200 130 360 108V360H0Z" fill={colors.brandRaised} />
      <Path d="M0 215C120 200 240 230 360 190V300H0Z" fill={colors.hill} />
      <Rect y={290} width={SIZE} height={SIZE} fill={colors.brand} />
      <Path d="M312 116V62" stroke={colors.onBrand} strokeWidth={3} strokeLinecap="round" />
      <Path d="M313 61 340 72 313 83Z" fill={colors.accent} />

      <PictureText x={TEXT_X} y={40} size={22} fill={colors.onBrand}>
        {truncate(courseName, { length: MAX_NAME_LENGTH, omission: '…' })}
      </PictureText>
      <PictureText x={TEXT_X} y={58} size={11} font="regular" fill={colors.onBrandVariant}>
        {joinDetails(formatLocalDate(playDate, 'withYear'), teeSetName && `${teeSetName} tees`)}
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
      {nines.map((scores, index) => (
        <PictureNine
          key={index}
          scores={scores}
          x={MARGIN + PANEL_PADDING}
          y={panelY + PANEL_PADDING + index * NINE_HEIGHT}
        />
      ))}
      <PictureText x={TEXT_X} y={340} size={10} font="regular" fill={colors.onBrandVariant}>
        {describeRoundFigures({ totals, time: null })}
      </PictureText>
      <PictureText x={SIZE - TEXT_X} y={341} size={17} textAnchor="end" fill={colors.accent}>
        Fairpace
      </PictureText>
    </Svg>
  );
}
