import type { ReactElement } from 'react';

import { lightTheme } from '@/theme';

import type { ReportPrintJob } from '../types';

const WIDTH = 700;
const BAR_AREA_HEIGHT = 110;
const LABEL_HEIGHT = 18;
const BAR_WIDTH = 24;
const MIN_AXIS_MINUTES = 2;

const { chart, colors } = lightTheme;
const PLAY_STYLE = { fill: colors.primary };
/** Lighter than play, also on a printer without colour. */
const WAIT_STYLE = { fill: chart.secondary };

/** Browsers print the fills of an SVG, but not backgrounds. */
export default function PrintedHoleChart({ holes }: Pick<ReportPrintJob, 'holes'>): ReactElement {
  const totals = holes.map((hole) => hole.delayMinutes + hole.waitMinutes);
  const heightPerMinute = BAR_AREA_HEIGHT / Math.max(MIN_AXIS_MINUTES, ...totals);
  const baseline = LABEL_HEIGHT + BAR_AREA_HEIGHT;

  function renderBar(hole: ReportPrintJob['holes'][number], index: number): ReactElement {
    const playHeight = hole.delayMinutes * heightPerMinute;
    const waitHeight = hole.waitMinutes * heightPerMinute;
    const top = baseline - playHeight - waitHeight;
    const bar = { x: -BAR_WIDTH / 2, width: BAR_WIDTH };
    return (
      <g key={index} transform={`translate(${((index + 0.5) * WIDTH) / holes.length})`}>
        <rect {...bar} {...WAIT_STYLE} y={top} height={waitHeight} />
        <rect {...bar} {...PLAY_STYLE} y={baseline - playHeight} height={playHeight} />
        <text y={top - 4}>{(hole.delayMinutes + hole.waitMinutes).toFixed(1)}</text>
        <text y={baseline + LABEL_HEIGHT - 4} className="name">
          {hole.label}
        </text>
      </g>
    );
  }

  function renderLegendItem(label: string, style: { fill: string }): ReactElement {
    return (
      <span>
        <svg width={9} height={9}>
          <rect {...style} width={9} height={9} />
        </svg>{' '}
        {label}
      </span>
    );
  }

  return (
    <>
      <p className="detail legend">
        {renderLegendItem('Play over par time', PLAY_STYLE)}
        {renderLegendItem('Waiting', WAIT_STYLE)}
      </p>
      <svg viewBox={`0 0 ${WIDTH} ${baseline + LABEL_HEIGHT}`} textAnchor="middle" fontSize={11}>
        {holes.map(renderBar)}
        <line x2={WIDTH} y1={baseline} y2={baseline} stroke={colors.outline} />
      </svg>
    </>
  );
}
