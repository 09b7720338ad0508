import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hole, Message } from '@/api/generated';
import { ChallengeChip } from '@/components/challenge';
import { BottomInsetContext } from '@/components/common';
import { useLayoutHeight } from '@/components/common/useLayoutHeight';
import { ContestPrompt } from '@/components/scorecard';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useActiveFlightMessages } from '@/hooks/activeFlight/useActiveFlightMessages';
import { useHelpCall } from '@/hooks/duty/useHelpCall';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { isUnread } from '@/services/flight/messages';
import { spacing } from '@/theme';

import BrowsingPrompt from './prompts/BrowsingPrompt';
import HoleAverageChip from './HoleAverageChip';
import LiveHoleMap, { MIN_BUTTON_AREA_HEIGHT, MIN_MAP_AREA_HEIGHT } from './LiveHoleMap';
import MessagePrompt from './prompts/MessagePrompt';
import PaceBanner, { PACE_BANNER_HEIGHT } from './PaceBanner';
import ResetOnBlur from './ResetOnBlur';
import RoundMenu from './menu/RoundMenu';
import RoundPrompt from './prompts/RoundPrompt';
import UnsentHelpPrompt from './prompts/UnsentHelpPrompt';

interface HoleViewProps {
  hole: Hole;
  teeSetId: string | null;
  isBrowsing: boolean;
  onViewHole: (holeNumber: number) => void;
}

/** A suspension has a notice of its own. */
function needsPrompt(message: Message): boolean {
  return isUnread(message) && message.template !== 'play_suspended';
}

/** The map and its overlays. The hole is fitted between the banner and the prompt. */
export default function HoleView({ onViewHole, ...mapProps }: HoleViewProps): ReactElement {
  const { hole, isBrowsing } = mapProps;
  const { status } = useActiveFlight().progress;
  const { messages } = useActiveFlightMessages();
  const unreadMessage = status === 'finished' ? undefined : messages.filter(needsPrompt).at(-1);
  const { unsentCall } = useHelpCall();
  const showsChallenge = status === 'playing' && !isBrowsing && !unreadMessage;
  const footerHeight = use(BottomInsetContext);
  const banner = useLayoutHeight(PACE_BANNER_HEIGHT);
  const prompt = useLayoutHeight(0);
  const topInset = spacing.md + banner.height;
  const hasDistances = useLocationAccess().access === 'granted';
  const minMapHeight = hasDistances ? MIN_MAP_AREA_HEIGHT : MIN_BUTTON_AREA_HEIGHT;
  const promptBottom = footerHeight + spacing.sm;
  const bottomInset = prompt.height > 0 ? promptBottom + prompt.height : footerHeight;

  function renderPrompt(): ReactElement {
    if (unsentCall) return <UnsentHelpPrompt callId={unsentCall.callId} />;
    if (isBrowsing) return <BrowsingPrompt viewedHole={hole} onViewHole={onViewHole} />;
    return unreadMessage ? (
      <MessagePrompt message={unreadMessage} />
    ) : (
      <>
        <ContestPrompt />
        <RoundPrompt />
      </>
    );
  }

  return (
    <>
      <LiveHoleMap
        {...mapProps}
        topInset={topInset}
        bottomInset={bottomInset}
        chips={
          <>
            {showsChallenge && <ChallengeChip />}
            <HoleAverageChip holeNumber={hole.number} />
          </>
        }
        menu={
          <ResetOnBlur>
            <View>
              <RoundMenu onViewHole={onViewHole} />
            </View>
          </ResetOnBlur>
        }
      />
      <View onLayout={banner.onLayout} style={[styles.fullWidth, { top: spacing.md }]}>
        <PaceBanner />
      </View>
      <View
        style={[
          styles.fullWidth,
          styles.promptArea,
          { top: topInset + minMapHeight, bottom: promptBottom },
        ]}
      >
        <View onLayout={prompt.onLayout} style={styles.prompt}>
          {renderPrompt()}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { position: 'absolute', left: spacing.md, right: spacing.md },
  promptArea: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  prompt: { flexShrink: 1, gap: spacing.sm },
});
