import { getDistanceOrigin, isNearCourse, type LatLng, listHazardsAhead } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hole } from '@/api/generated';
import { useLayoutHeight } from '@/components/common/useLayoutHeight';
import { HoleMap } from '@/components/map';
import MapButton from '@/components/map/MapButton';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useLocationAccess, usePosition } from '@/hooks/location/useLocation';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import HazardList from './distances/HazardList';
import HoleDistances from './distances/HoleDistances';
import type { PositionStatus } from './PositionStatusCard';
import ShotCard, { SHOT_CARD_HEIGHT } from './distances/ShotCard';
import { SIDE_PANEL_WIDTH } from './SidePanel';
import { useShotMeasurement } from './distances/useShotMeasurement';

interface LiveHoleMapProps {
  hole: Hole;
  teeSetId: string | null;
  isBrowsing: boolean;
  /** The heights that the screen's overlays cover. */
  topInset: number;
  bottomInset: number;
  /** For the top left corner, where there is room for them. */
  chips: ReactNode;
  /** The last of the map's buttons. */
  menu: ReactNode;
}

/** The height that a prompt must leave for the compact distance card and two rows of buttons. */
export const MIN_MAP_AREA_HEIGHT = 148;
/** The same without distances: one row of buttons. */
export const MIN_BUTTON_AREA_HEIGHT = 72;
const MIN_FULL_CARD_AREA_HEIGHT = 250;
/** Apple's and Google's terms require their logo, at the bottom left, to stay visible. */
const LOGO_HEIGHT = spacing.xxxl;
const PANEL_WIDTH = spacing.md + SIDE_PANEL_WIDTH;
/** Two chips. */
const MAX_CHIPS_HEIGHT = 104;

function findPositionStatus(position: LatLng | null, holes: Hole[]): PositionStatus | null {
  if (!position) return 'unavailable';
  return isNearCourse(position, holes) ? null : 'off_course';
}

/** The only subscriber to the position, so a GPS update renders nothing else on the screen. */
export default function LiveHoleMap({
  hole,
  teeSetId,
  isBrowsing,
  topInset,
  bottomInset,
  chips,
  menu,
}: LiveHoleMapProps): ReactElement {
  const { course, flags } = useActiveFlight();
  const unit = useDistanceUnit();
  const canMeasure = useLocationAccess().access === 'granted';
  const livePosition = usePosition();
  const shot = useShotMeasurement(livePosition, unit);
  const area = useLayoutHeight(Infinity);
  const corner = useLayoutHeight(0);
  const card = useLayoutHeight(0);

  // A browsed hole is measured from its tee, so it needs no position.
  const position = isBrowsing ? null : livePosition;
  const status = isBrowsing ? null : findPositionStatus(position, course.holes);
  const origin = getDistanceOrigin(hole, teeSetId, position);
  const hazards = canMeasure && !status ? listHazardsAhead(origin.point, hole) : [];
  const flag = flags.find(({ holeNumber }) => holeNumber === hole.number)?.point ?? null;

  const isCompact = area.height < MIN_FULL_CARD_AREA_HEIGHT;
  const panelHeight = canMeasure ? card.height + LOGO_HEIGHT : 0;
  const hasCornerRoom =
    area.height >= panelHeight + (shot.start ? SHOT_CARD_HEIGHT : MAX_CHIPS_HEIGHT);
  const cornerContent = shot.start ? (
    <ShotCard meters={shot.meters} unit={unit} />
  ) : (
    hasCornerRoom && chips
  );

  return (
    <>
      <HoleMap
        hole={hole}
        holes={course.holes}
        scenery={course.scenery}
        teeSetId={teeSetId}
        unit={unit}
        flag={flag}
        position={position}
        hazards={hazards}
        shotStart={isBrowsing ? null : shot.start}
        attribution={course.attribution}
        canMeasure={canMeasure}
        insets={{
          top: topInset + spacing.sm,
          // In a low area the buttons take two columns.
          right: (isCompact ? 2 : 1) * MIN_TOUCH_SIZE,
          bottom: bottomInset,
          left: canMeasure ? 0 : MIN_TOUCH_SIZE,
        }}
        panel={{ width: canMeasure ? PANEL_WIDTH : 0, height: panelHeight }}
        topLeftCorner={{ width: (hasCornerRoom ? 1 : 2) * PANEL_WIDTH, height: corner.height }}
      >
        {canMeasure && (!isBrowsing || shot.start) && (
          <MapButton
            icon={shot.start ? 'check' : 'ruler'}
            label={shot.start ? 'Finish measuring the shot' : 'Measure a shot'}
            isActive={shot.start !== null}
            onPress={shot.toggleMeasurement}
          />
        )}
        {menu}
      </HoleMap>
      <View
        onLayout={area.onLayout}
        style={[styles.area, { top: topInset + spacing.sm, bottom: bottomInset }]}
      >
        <View
          onLayout={corner.onLayout}
          style={[styles.corner, !hasCornerRoom && styles.besideCard]}
        >
          {cornerContent}
        </View>
        {canMeasure && (
          <View onLayout={card.onLayout} style={styles.card}>
            <HoleDistances
              hole={hole}
              origin={status ?? origin}
              unit={unit}
              flag={flag}
              isCompact={isCompact}
            />
            {hazards.length > 0 && <HazardList hazards={hazards} unit={unit} />}
          </View>
        )}
        <View style={styles.logoSpace} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  besideCard: { left: SIDE_PANEL_WIDTH + spacing.sm },
  card: { width: SIDE_PANEL_WIDTH },
  logoSpace: { height: LOGO_HEIGHT, flexShrink: 1, pointerEvents: 'none' },
});
