import type { ReactElement } from 'react';

import { Button, useActionRunner } from '@/components/common';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import {
  useActiveFlight,
  useFlightActions,
  useTrackingStatus,
} from '@/hooks/activeFlight/useActiveFlight';
import { useFlightState } from '@/hooks/activeFlight/useFlightClient';
import type { TrackingStatus } from '@/services/flight/types';

import AlertsOffPrompt from './AlertsOffPrompt';
import { findRelativeHole } from '../holeSequence';
import LocationPrompt from './LocationPrompt';
import PromptCard, { type PromptContent } from './PromptCard';
import StartHolePrompt from './StartHolePrompt';
import TeeOffCard from '../TeeOffCard';
import { useFlightCommands } from '../useFlightCommands';

const FINISHED_PROMPT: PromptContent = {
  icon: 'flag-checkered',
  title: 'Well played',
  message: 'Not done yet? You can resume this round today.',
};

const ABANDONED_PROMPT: PromptContent = {
  icon: 'pause',
  title: 'Still playing?',
  message: 'The club has not heard from your flight for a while, so the round is paused.',
};

const TRACKING_STOP_MESSAGES: Partial<Record<TrackingStatus, string>> = {
  away_from_course: 'You left the course, so this phone stopped sharing its position.',
  time_limit: 'This round has been open for 8 hours, so this phone stopped sharing its position.',
};

/** The prompt with the highest priority for the round's state, if any. */
export default function RoundPrompt(): ReactElement | null {
  const navigation = useRootNavigation();
  const { roundId, flight, progress, holes, currentHole, suspension } = useActiveFlight();
  const { startTracking } = useFlightActions();
  const { advanceAction, exitAction, finishAction, resumeAction } = useFlightCommands();
  const { access } = useLocationAccess();
  const trackingStopMessage = TRACKING_STOP_MESSAGES[useTrackingStatus()];
  const startHoleOffer = useFlightState((state) => state.startHoleOffer);
  const runAction = useActionRunner();

  if (progress.status === 'finished') {
    return (
      <PromptCard
        content={FINISHED_PROMPT}
        primaryAction={{
          label: 'See summary',
          onPress: () => navigation.navigate('RoundSummary', { roundId }),
        }}
        secondaryAction={resumeAction}
      />
    );
  }
  if (progress.status === 'abandoned') {
    return (
      <PromptCard
        content={ABANDONED_PROMPT}
        primaryAction={resumeAction}
        secondaryAction={exitAction}
      />
    );
  }
  if (startHoleOffer) return <StartHolePrompt offer={startHoleOffer} />;
  if (trackingStopMessage) {
    return (
      <PromptCard
        content={{
          icon: 'map-marker-off',
          title: 'Tracking stopped',
          message: trackingStopMessage,
        }}
        primaryAction={{
          label: 'Start tracking',
          onPress: () => runAction({ sendRequest: startTracking }),
        }}
        secondaryAction={exitAction}
      />
    );
  }
  if (progress.status === 'waiting') {
    return (
      <>
        <LocationPrompt />
        <TeeOffCard
          flightCode={flight.code}
          teeOffAction={{ ...advanceAction, isDisabled: suspension !== null }}
        />
      </>
    );
  }
  if (access !== 'granted') return <LocationPrompt advanceAction={advanceAction} />;
  if (progress.holeLogs.at(-1)?.isAtTurn)
    return (
      <Button
        {...finishAction}
        label="Finish after nine"
        variant="floating"
        icon="flag-checkered"
      />
    );
  if (findRelativeHole(holes, currentHole, 1)) return <AlertsOffPrompt />;
  return <Button {...finishAction} variant="floating" icon="flag-checkered" />;
}
