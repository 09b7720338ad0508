import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge, Menu, type MenuItem, useActionRunner } from '@/components/common';
import HelpDialog from '@/components/help/HelpDialog';
import MapButton from '@/components/map/MapButton';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatCount, joinDetails } from '@/utils';

import HoleGridDialog from '../HoleGridDialog';
import StartDialog from './StartDialog';
import { useCorrectionMenuItems } from './useCorrectionMenuItems';
import { useFlightCommands } from '../useFlightCommands';

interface RoundMenuProps {
  onViewHole: (holeNumber: number) => void;
}

export default function RoundMenu({ onViewHole }: RoundMenuProps): ReactElement {
  const navigation = useRootNavigation();
  const { flight, progress, holes, currentHole } = useActiveFlight();
  const { trackWithThisPhone } = useFlightActions();
  const { exitAction } = useFlightCommands();
  const { access } = useLocationAccess();
  const { pendingSummary, deadLetterSummary, deadLetterCount } = useSyncStatus();
  const runAction = useActionRunner();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [isStartOpen, setIsStartOpen] = useState(false);
  const correctionItems = useCorrectionMenuItems(() => setIsStartOpen(true));

  const isFinished = progress.status === 'finished';
  const canTrack = flight.deviceRole !== 'primary' && access === 'granted' && !isFinished;
  const syncDescription = deadLetterSummary ?? pendingSummary;

  const items = compact<MenuItem | false>([
    {
      label: 'Players',
      description: joinDetails(
        formatCount(flight.players.length, 'player'),
        `Flight code ${flight.code}`,
      ),
      icon: 'account-multiple',
      onPress: () => navigation.navigate('FlightPlayers'),
    },
    {
      label: 'All holes',
      description: 'Look at another hole, or move your flight',
      icon: 'view-grid',
      onPress: () => setIsGridOpen(true),
    },
    {
      label: 'Call for help',
      description: 'An injury, a ruling or a cart',
      icon: 'lifebuoy',
      onPress: () => setIsHelpOpen(true),
    },
    ...correctionItems,
    canTrack && {
      label: 'Track with this phone',
      description: 'Send your flight’s position from this phone',
      icon: 'cellphone-marker',
      onPress: () =>
        runAction({
          sendRequest: trackWithThisPhone,
          successMessage: 'This phone now tracks your flight',
        }),
    },
    syncDescription !== null && {
      label: 'Unsent changes',
      description: syncDescription,
      icon: 'cloud-upload',
      onPress: () => navigation.navigate('SyncStatus'),
    },
    {
      label: 'Home',
      description: isFinished ? undefined : 'Your round carries on',
      icon: 'home',
      onPress: () => navigation.popTo('HomeTabs'),
    },
    !isFinished && {
      ...exitAction,
      icon: hasFlightStarted(progress) ? 'flag-checkered' : 'exit-run',
    },
  ]);

  return (
    <>
      <Menu
        label={flight.event?.name ?? flight.courseName}
        items={items}
        renderAnchor={(openMenu) => (
          <>
            <MapButton icon="menu" label="Round menu" onPress={openMenu} />
            <CountBadge count={deadLetterCount} style={styles.badge} />
          </>
        )}
      />
      {isHelpOpen && <HelpDialog onDismiss={() => setIsHelpOpen(false)} />}
      {isStartOpen && <StartDialog onDismiss={() => setIsStartOpen(false)} />}
      {isGridOpen && (
        <HoleGridDialog
          holes={holes}
          currentHole={currentHole}
          onSelect={onViewHole}
          onDismiss={() => setIsGridOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
