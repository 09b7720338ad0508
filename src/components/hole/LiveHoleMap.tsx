import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Hole } from '@/api/generated';
import { Column } from '@/components/common';
import { HoleMap } from '@/components/map';
import { useActiveRound } from '@/hooks/useActiveRound';
import { useLocationAccess, usePosition } from '@/hooks/useLocation';
import { useDistanceUnit } from '@/hooks/usePreferences';
import { spacing } from '@/theme';

import HoleDistances from './HoleDistances';
import { SIDE_PANEL_WIDTH } from './SidePanel';

interface LiveHoleMapProps {
  hole: Hole;
  teeSetId: string | null;
  isBrowsing: boolean;
  /** The heights that the screen's overlays cover. */
  topInset: number;
  bottomInset: number;
  controlsOffset: number;
}

/** With the map's own margin, it keeps the hole clear of the buttons at the right. */
const CORNER_CONTROLS_INSET = 36;

/** The only subscriber to the position, so a GPS update renders nothing else on the screen. */
export default function LiveHoleMap({
  hole,
  teeSetId,
  isBrowsing,
  topInset,
  bottomInset,
  controlsOffset,
}: LiveHoleMapProps): ReactElement {
  const { course, flags } = useActiveRound();
  const unit = useDistanceUnit();
  const canMeasure = useLocationAccess().access === 'granted';
  const livePosition = usePosition();
  const position = isBrowsing ? null : livePosition;
  const flag = flags.find(({ holeNumber }) => holeNumber === hole.number)?.point ?? null;
  const holeProps = { hole, holes: course.holes, teeSetId, unit, flag, position };
  const insets = {
    top: topInset + spacing.sm,
    right: CORNER_CONTROLS_INSET,
    bottom: bottomInset,
    left: canMeasure ? SIDE_PANEL_WIDTH : CORNER_CONTROLS_INSET,
  };

  return (
    <>
      <HoleMap
        {...holeProps}
        attribution={course.attribution}
        canMeasure={canMeasure}
        insets={insets}
        controlsOffset={controlsOffset}
      />
      {canMeasure && (
        <Column gap="sm" style={[styles.distances, { top: topInset, bottom: bottomInset }]}>
          <HoleDistances {...holeProps} isBrowsing={isBrowsing} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  distances: {
    position: 'absolute',
    left: spacing.md,
    width: SIDE_PANEL_WIDTH,
    paddingTop: spacing.md,
    // Apple's and Google's terms require their logo, at the bottom left, to stay visible.
    paddingBottom: spacing.xxxl,
    pointerEvents: 'box-none',
  },
});
