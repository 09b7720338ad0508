import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Polygon, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';

export type SetupMethod = 'import' | 'walk' | 'draw';

interface SetupMethodPictureProps {
  method: SetupMethod;
}

const CENTRE_LINE = 'M58 142Q190 140 288 72';
const GREEN_VERTICES = [
  [258, 74],
  [272, 48],
  [304, 44],
  [320, 68],
  [304, 94],
  [274, 98],
];

/** One hole, with what the method does to it on top. */
export default function SetupMethodPicture({ method }: SetupMethodPictureProps): ReactElement {
  const { colors, map } = useAppTheme();
  const { course } = map;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: course.ground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 200">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CENTRE_LINE} stroke={course.firstCut} strokeWidth={84} />
          {method !== 'walk' && (
            <Path d="M128 136Q186 126 234 102" stroke={course.fairway} strokeWidth={42} />
          )}
          <Ellipse
            cx={289}
            cy={71}
            rx={28}
            ry={25}
            fill={course.green}
            stroke={course.fringe}
            strokeWidth={5}
          />
          <Rect x={46} y={133} width={26} height={18} rx={5} fill={course.tee} />
          {method === 'import' && (
            <>
              <Path
                d="M246 160c10-24 50-34 72-22s8 40-20 44-60 0-52-22z"
                fill={course.water}
                stroke={course.waterEdge}
                strokeWidth={3}
              />
              <Path d="M226 66c4-12 24-18 27-8s-6 10-10 17-21 3-17-9z" fill={course.sand} />
              <Path
                d="M60 26h30l16 16v46H60z"
                fill={colors.brandRaised}
                stroke={colors.brandRaised}
                strokeWidth={10}
              />
              <Path d="M83 45v28m-11-11l11 11 11-11" stroke={colors.accent} strokeWidth={5} />
            </>
          )}
          {method === 'walk' && (
            <>
              <Path
                d={CENTRE_LINE}
                stroke={map.position}
                strokeWidth={5}
                strokeDasharray="0.1 12"
              />
              <Circle cx={182} cy={123} r={26} fill={map.position} opacity={0.22} />
              <Circle
                cx={182}
                cy={123}
                r={11}
                fill={map.position}
                stroke={map.markerOutline}
                strokeWidth={4}
              />
            </>
          )}
          {method === 'draw' && (
            <G stroke={map.selection} strokeWidth={2.5}>
              <Path d="M59 142l122-16 80-40" strokeDasharray="6 7" />
              <Polygon points={GREEN_VERTICES.join(' ')} />
              {[...GREEN_VERTICES, [59, 142], [181, 126]].map(([x, y]) => (
                <Circle key={`${x},${y}`} cx={x} cy={y} r={5} fill={map.markerOutline} />
              ))}
            </G>
          )}
          <Path d="M290 22l26 9-26 9z" fill={map.flag} />
          <Ellipse cx={289} cy={72} rx={5} ry={3} fill={map.cup} />
          <Path d="M289 71V22" stroke={map.flagPole} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 360 / 200 },
});
