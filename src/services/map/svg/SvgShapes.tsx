import type { LatLng } from '@fairpace/domain';
import { useMemo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { projectPosition } from '../camera';
import { getDashPattern } from '../dashPattern';
import type { MapCamera, MapLayer, MapViewProps } from '../types';

type SvgShapesProps = Pick<MapViewProps, 'size' | 'camera' | 'layers' | 'lines'>;

function createPathData(points: readonly LatLng[], camera: MapCamera): string {
  const offsets = points.map((point) => projectPosition(point, camera));
  return `M${offsets.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** The paths are in metres from `origin`, so that a camera move changes only their transform. */
function renderLayers(layers: readonly MapLayer[], origin: LatLng): ReactElement[] {
  const meterCamera = { centre: origin, metersPerPoint: 1, headingDegrees: 0 };
  return layers.flatMap(({ id, polygons, fillColor, stroke }) =>
    polygons.map((polygon, index) => (
      <Path
        key={`${id}-${index}`}
        d={`${createPathData(polygon, meterCamera)}Z`}
        fill={fillColor}
        stroke={stroke?.color}
        strokeWidth={stroke?.width}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    )),
  );
}

export default function SvgShapes({ size, camera, layers, lines }: SvgShapesProps): ReactElement {
  const origin = layers[0]?.polygons[0]?.[0] ?? camera.centre;
  const paths = useMemo(() => renderLayers(layers, origin), [layers, origin]);
  const { x, y } = projectPosition(origin, camera);
  const { width, height } = size;

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <G
        transform={`translate(${x} ${y}) rotate(${-camera.headingDegrees}) scale(${1 / camera.metersPerPoint})`}
      >
        {paths}
      </G>
      {lines.map((line) => (
        <Path
          key={line.id}
          d={createPathData(line.points, camera)}
          fill="none"
          stroke={line.color}
          strokeWidth={line.width}
          strokeDasharray={getDashPattern(line)}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
