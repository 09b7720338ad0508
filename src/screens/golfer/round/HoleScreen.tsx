import { calculateHoleLengthMeters, listHoleScores } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ScreenWakeLock from '@/components/app/ScreenWakeLock';
import { Row } from '@/components/common';
import HoleStepButton from '@/components/hole/HoleStepButton';
import HoleView from '@/components/hole/HoleView';
import { describeHandicapStrokes } from '@/components/hole/holeWording';
import { useViewedHole } from '@/components/hole/useViewedHole';
import { Screen } from '@/components/layout';
import { findHoleSponsor, SponsorLogo } from '@/components/sponsors';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useOwnCard } from '@/hooks/activeFlight/useOwnCard';
import { useFlightSponsors } from '@/hooks/sponsors/useSponsors';
import { spacing } from '@/theme';
import { formatDistance, formatHoleTitle, joinDetails } from '@/utils';

export default function HoleScreen(): ReactElement {
  const activeFlight = useActiveFlight();
  const { flight, course, holes } = activeFlight;
  const { hole, isBrowsing, viewHole } = useViewedHole(activeFlight);
  const unit = useDistanceUnit();
  const sponsor = findHoleSponsor(useFlightSponsors(flight.id), hole.number);
  const player = flight.players.find(({ roundId }) => roundId === activeFlight.roundId);
  const teeSetId = player?.teeSetId ?? flight.plan.teeSetId;
  const teeSet = course.teeSets.find(({ id }) => id === teeSetId);
  const printedLengthMeters = teeSet?.lengthsMeters?.[hole.number - 1];
  const score = listHoleScores(useOwnCard()).find(({ holeNumber }) => holeNumber === hole.number);
  const { par, strokeIndex } = score ?? hole;

  return (
    <Screen
      title={formatHoleTitle(hole.label)}
      subtitle={joinDetails(
        hole.label !== String(hole.number) && `Hole ${hole.number}`,
        `Par ${par}`,
        formatDistance(printedLengthMeters ?? calculateHoleLengthMeters(hole, teeSetId), unit),
        describeHandicapStrokes(score?.handicapStrokes ?? 0, strokeIndex),
      )}
      leading={
        <HoleStepButton direction="previous" holes={holes} hole={hole} onViewHole={viewHole} />
      }
      trailing={
        <Row style={styles.trailing}>
          {sponsor && <SponsorLogo sponsor={sponsor} height={24} isOnBrand />}
          <HoleStepButton direction="next" holes={holes} hole={hole} onViewHole={viewHole} />
        </Row>
      }
      layout="fullBleed"
      hasHillFooter
    >
      <ScreenWakeLock />
      <HoleView hole={hole} teeSetId={teeSetId} isBrowsing={isBrowsing} onViewHole={viewHole} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  trailing: { gap: 0, marginRight: -spacing.sm },
});
