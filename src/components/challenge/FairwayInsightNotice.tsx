import type { ReactElement } from 'react';

import { Notice, Strong } from '@/components/common';
import { useGolferStatistics } from '@/hooks/history/usePastRounds';
import { formatNumber } from '@/utils';

/** The least difference that is displayed as "0.1". */
const MIN_DISPLAYED_STROKES = 0.05;

export default function FairwayInsightNotice(): ReactElement {
  const insight = useGolferStatistics().data?.fairwayInsight;
  if (!insight) {
    return (
      <Notice tone="ok" icon="lightbulb-on-outline">
        Each fairway hit on a par 4 or 5 earns <Strong>1&nbsp;point</Strong>. Record misses too, to
        learn what they cost you.
      </Notice>
    );
  }

  const { strokesSavedPerHole, usualMissSide } = insight;
  return (
    <Notice tone="ok" icon="lightbulb-on-outline">
      {strokesSavedPerHole >= MIN_DISPLAYED_STROKES ? (
        <>
          You score <Strong>{`${formatNumber(strokesSavedPerHole, 1)} strokes`}</Strong> a hole
          better from the fairway.
        </>
      ) : (
        'So far, a missed fairway has not cost you strokes.'
      )}
      {usualMissSide
        ? ` Most of your misses go ${usualMissSide}.`
        : ' You miss left and right about equally.'}
    </Notice>
  );
}
