import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hole } from '@/api/generated';
import { ChallengeChip } from '@/components/challenge';
import { BottomInsetContext } from '@/components/common';
import { useActiveRound } from '@/hooks/useActiveRound';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import BrowsingPrompt from './BrowsingPrompt';
import LiveHoleMap from './LiveHoleMap';
import PaceBanner, { PACE_BANNER_HEIGHT } from './PaceBanner';
import RoundMenu from './RoundMenu';
import RoundPrompt from './RoundPrompt';
import { useLayoutHeight } from './useLayoutHeight';

interface HoleViewProps {
  hole: Hole;
  teeSetId: string | null;
  isBrowsing: boolean;
  onViewHole: (holeNumber: number) => void;
}

/** The map and its overlays. The hole is fitted between the banner and the prompt. */
export default function HoleView({ onViewHole, ...mapProps }: HoleViewProps): ReactElement {
  const { hole, isBrowsing } = mapProps;
  const showsChallenge = useActiveRound().progress.status === 'playing' && !isBrowsing;
  const footerHeight = use(BottomInsetContext);
  const banner = useLayoutHeight(PACE_BANNER_HEIGHT);
  const prompt = useLayoutHeight(0);
  const topInset = spacing.md + banner.height;
  const promptBottom = footerHeight + spacing.sm;
  const bottomInset = prompt.height > 0 ? promptBottom + prompt.height : footerHeight;

  return (
    <>
      <LiveHoleMap
        {...mapProps}
        topInset={topInset}
        bottomInset={bottomInset}
        controlsOffset={showsChallenge ? MIN_TOUCH_SIZE + spacing.sm : 0}
      />
      <View onLayout={banner.onLayout} style={[styles.fullWidth, { top: spacing.md }]}>
        <PaceBanner />
      </View>
      <View style={[styles.corner, { top: topInset }]}>
        <RoundMenu onViewHole={onViewHole} />
      </View>
      {showsChallenge && (
        <View style={[styles.corner, { bottom: bottomInset }]}>
          <ChallengeChip />
        </View>
      )}
      <View onLayout={prompt.onLayout} style={[styles.fullWidth, { bottom: promptBottom }]}>
        {isBrowsing ? (
          <BrowsingPrompt viewedHoleNumber={hole.number} onViewHole={onViewHole} />
        ) : (
          <RoundPrompt />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
  corner: { position: 'absolute', right: spacing.md, marginVertical: spacing.md },
});
