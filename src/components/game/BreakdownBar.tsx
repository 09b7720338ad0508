import type { ScoreBreakdown } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { useAppTheme } from '@/theme';

import ShareBar from './ShareBar';

interface BreakdownBarProps {
  breakdown: ScoreBreakdown;
  formatValue?: (holeCount: number) => string;
}

export default function BreakdownBar({
  breakdown,
  formatValue = String,
}: BreakdownBarProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const shares = [
    { label: 'Birdies', count: breakdown.birdie, color: colors.scoreUnderPar },
    { label: 'Pars', count: breakdown.par, color: chart.primary },
    { label: 'Bogeys', count: breakdown.bogey, color: chart.muted },
    { label: 'Worse', count: breakdown.double_bogey, color: colors.scoreOverPar },
  ];
  return (
    <ShareBar shares={shares.map((share) => ({ ...share, value: formatValue(share.count) }))} />
  );
}
