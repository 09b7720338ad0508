import type { ReactElement } from 'react';

import type { Game } from '@/api/generated';
import FairwayInsightNotice from '@/components/challenge/FairwayInsightNotice';
import { Card } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatPercent } from '@/utils';

import { describeSample } from './gameWording';
import ShareBar from './ShareBar';

interface TeeShotCardProps {
  fairways: Game['fairways'];
}

export default function TeeShotCard({ fairways }: TeeShotCardProps): ReactElement {
  const { chart } = useAppTheme();
  const { left, hit, right, roundCount } = fairways;
  const shares = [
    { label: 'Left', count: left, color: left > right ? chart.secondary : chart.muted },
    { label: 'Fairway', count: hit, color: chart.primary },
    { label: 'Right', count: right, color: right > left ? chart.secondary : chart.muted },
  ].map((share) => ({ ...share, value: formatPercent(share.count / (left + hit + right)) }));

  return (
    <Card title="Off the tee" subtitle={roundCount > 0 ? describeSample(roundCount) : undefined}>
      {roundCount > 0 && <ShareBar shares={shares} />}
      <FairwayInsightNotice />
    </Card>
  );
}
