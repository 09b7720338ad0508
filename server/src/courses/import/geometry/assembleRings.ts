import { type Area, isInsidePolygon, type LatLng } from '@fairpace/domain';

import { requireWithinLimit } from '../structureLimits.ts';

export function getPointKey(point: LatLng | undefined): string {
  return `${point?.lat},${point?.lng}`;
}

export function isClosedLine(line: LatLng[]): boolean {
  return line.length >= 4 && getPointKey(line[0]) === getPointKey(line.at(-1));
}

/** Joins lines that share an end, whatever their order and direction. */
function joinLines(lines: LatLng[][]): LatLng[][] {
  const linesByEnd = new Map<string, LatLng[][]>();
  for (const line of lines) {
    for (const key of [line[0], line.at(-1)].map(getPointKey)) {
      const linesAtEnd = linesByEnd.get(key) ?? [];
      linesAtEnd.push(line);
      linesByEnd.set(key, linesAtEnd);
    }
  }
  const unusedLines = new Set(lines);

  function extendChain(chain: LatLng[]): LatLng[] {
    while (!isClosedLine(chain)) {
      const endKey = getPointKey(chain.at(-1));
      const line = linesByEnd.get(endKey)?.pop();
      if (!line) break;
      if (!unusedLines.delete(line)) continue;
      const continuation = getPointKey(line[0]) === endKey ? line : line.toReversed();
      for (const point of continuation.slice(1)) chain.push(point);
    }
    return chain;
  }

  return lines.flatMap((line) => (unusedLines.delete(line) ? [extendChain([...line])] : []));
}

/** Builds a multipolygon's areas from its member ways. Rings that do not close are left out. */
export function assembleAreas(outerWays: LatLng[][], innerWays: LatLng[][]): Area[] {
  const innerRings = joinLines(innerWays).filter(isClosedLine);
  const outerRings = joinLines(outerWays).filter(isClosedLine);
  requireWithinLimit(
    outerRings.length * innerRings.length,
    'pairs of outer and inner rings in one relation',
  );
  return outerRings.map((polygon) => ({
    polygon,
    innerRings: innerRings.filter(
      ([vertex]) => outerRings.length === 1 || (vertex && isInsidePolygon(vertex, polygon)),
    ),
  }));
}
