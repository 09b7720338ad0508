declare module 'world-atlas/countries-110m.json' {
  import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';

  const topology: Topology<{
    countries: { type: 'GeometryCollection'; geometries: (Polygon | MultiPolygon)[] };
  }>;
  export default topology;
}
