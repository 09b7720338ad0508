import type { LatLng } from '../../geometry/index.ts';

interface Edge {
  index: number;
  from: LatLng;
  to: LatLng;
  west: number;
  east: number;
}

/** Positive left of the edge, negative right of it. */
function calculateSide({ from, to }: Edge, point: LatLng): number {
  return (
    (to.lng - from.lng) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lng - from.lng)
  );
}

function separatesEndsOf(edge: Edge, other: Edge): boolean {
  return calculateSide(edge, other.from) * calculateSide(edge, other.to) < 0;
}

/**
 * The indexes, in ascending order, of two edges that cross. Edge `i` starts at vertex `i`.
 * Edges that only touch do not cross. Sweeps from west to east and stops at the first crossing,
 * because listing all crossings takes quadratic time and memory.
 */
export function findSelfCrossing(polygon: readonly LatLng[]): [number, number] | null {
  const edges = polygon
    .map((from, index): Edge => {
      const to = polygon[(index + 1) % polygon.length] ?? from;
      return {
        index,
        from,
        to,
        west: Math.min(from.lng, to.lng),
        east: Math.max(from.lng, to.lng),
      };
    })
    .sort((first, second) => first.west - second.west);

  let activeEdges: Edge[] = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter((other) => other.east >= edge.west);
    const crossed = activeEdges.find(
      (other) => separatesEndsOf(edge, other) && separatesEndsOf(other, edge),
    );
    if (crossed) return [Math.min(edge.index, crossed.index), Math.max(edge.index, crossed.index)];
    activeEdges.push(edge);
  }
  return null;
}
