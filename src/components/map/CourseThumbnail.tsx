import type { HoleDraft } from '@fairpace/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common';
import { fitCamera } from '@/services/map/camera';
import SvgShapes from '@/services/map/svg/SvgShapes';
import { radii, useAppTheme } from '@/theme';

import { addMargin, NO_INSETS } from './insets';
import { buildCourseLayers } from './layers/courseLayers';
import { listFramingPoints } from './layers/holeGeometry';

interface CourseThumbnailProps {
  holes: readonly HoleDraft[];
  width: number;
  height: number;
}

const MARGIN_SHARE = 0.08;
const MIN_SPAN_METERS = 300;

/** A decorative picture of a course, for a card or list row. */
function CourseThumbnail({ holes, width, height }: CourseThumbnailProps): ReactElement {
  const palette = useAppTheme().map.course;
  const size = { width, height };
  const shortSide = Math.min(width, height);
  const points = holes.flatMap(listFramingPoints);
  const insets = addMargin(NO_INSETS, shortSide * MARGIN_SHARE);

  return (
    <View aria-hidden style={[styles.thumbnail, size, { backgroundColor: palette.ground }]}>
      {points.length === 0 ? (
        <Icon name="golf" size={shortSide / 2} color={palette.green} />
      ) : (
        <SvgShapes
          size={size}
          camera={fitCamera(
            { points, headingDegrees: 0, insets, minSpanMeters: MIN_SPAN_METERS },
            size,
          )}
          layers={buildCourseLayers(holes, palette)}
          lines={[]}
        />
      )}
    </View>
  );
}

export default memo(CourseThumbnail);

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
