export type IllustrationColor = 'line' | 'surface' | 'accent' | 'grass' | 'sand' | 'gold';

interface Shape {
  /** Path data in a 160 × 120 view box. Every shape is outlined. */
  path: string;
  fill?: IllustrationColor;
}

function createCircle(x: number, y: number, radius: number, fill: IllustrationColor): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { path: `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`, fill };
}

export const ILLUSTRATION_SHAPES = {
  flag: [
    { path: 'M76 94a8 2.5 0 1 0 16 0a8 2.5 0 1 0-16 0Z', fill: 'line' },
    { path: 'M84 24 116 37 84 50Z', fill: 'accent' },
    { path: 'M84 22V94' },
    createCircle(58, 92, 6, 'surface'),
  ],
  scorecard: [
    {
      path: 'M58 26h44a6 6 0 0 1 6 6v58a6 6 0 0 1-6 6H58a6 6 0 0 1-6-6V32a6 6 0 0 1 6-6Z',
      fill: 'surface',
    },
    { path: 'M58 26h44a6 6 0 0 1 6 6v12H52V32a6 6 0 0 1 6-6Z', fill: 'accent' },
    { path: 'M62 57h20m10 0h6M62 70h20m10 0h6M62 83h20m10 0h6' },
  ],
  messages: [
    { path: 'M82 54h30a9 9 0 0 1 9 9v32l-11-9H82a9 9 0 0 1-9-9V63a9 9 0 0 1 9-9Z', fill: 'accent' },
    {
      path: 'M50 28h40a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10H52L40 76V38a10 10 0 0 1 10-10Z',
      fill: 'surface',
    },
    { path: 'M54 42h32M54 53h20' },
  ],
  trophy: [
    { path: 'M60 36H47c0 15 6 22 17 23M100 36h13c0 15-6 22-17 23M80 72v12' },
    { path: 'M60 28h40v24a20 20 0 0 1-40 0Z', fill: 'gold' },
    { path: 'M66 84h28l3 12H63Z', fill: 'surface' },
  ],
  chart: [
    { path: 'M48 66h16v30H48Z', fill: 'surface' },
    { path: 'M72 32h16v64H72Z', fill: 'accent' },
    { path: 'M96 52h16v44H96Z', fill: 'surface' },
  ],
  people: [
    createCircle(99, 51, 10, 'surface'),
    { path: 'M80 96v-8a19 19 0 0 1 38 0v8Z', fill: 'surface' },
    createCircle(67, 43, 12, 'surface'),
    { path: 'M44 96V86a23 23 0 0 1 46 0v10Z', fill: 'accent' },
  ],
  map: [
    { path: 'M42 52 67 45 93 53 118 46V90L93 97 67 89 42 96Z', fill: 'surface' },
    { path: 'M67 45 93 53V97L67 89Z', fill: 'grass' },
    { path: 'M80 68C70 56 65 48 65 39a15 15 0 0 1 30 0c0 9-5 17-15 29Z', fill: 'accent' },
    createCircle(80, 39, 5, 'surface'),
  ],
  search: [
    { path: 'M94 70 116 90 109 97 88 76Z', fill: 'accent' },
    createCircle(74, 54, 26, 'surface'),
    { path: 'M69 40 86 47 69 54Z', fill: 'accent' },
    { path: 'M69 40V69' },
  ],
  offline: [
    { path: 'M58 76a16 16 0 0 1-1-32 23 23 0 0 1 44 0 16 16 0 0 1 1 32Z', fill: 'surface' },
    createCircle(102, 76, 14, 'accent'),
    { path: 'M97 71 107 81M107 71 97 81' },
  ],
  bunker: [
    { path: 'M108 36 130 45 108 54Z', fill: 'accent' },
    { path: 'M108 34V84' },
    { path: 'M42 92c0-12 18-13 30-10s30-1 30 11-20 12-32 10-28 1-28-11Z', fill: 'sand' },
    { path: 'M61 93a10 10 0 1 1 18 0Z', fill: 'surface' },
    { path: 'M54 72 50 66M70 68V60M86 72 90 66' },
  ],
  lock: [
    { path: 'M64 56V44a16 16 0 0 1 32 0v12' },
    {
      path: 'M61 56h38a7 7 0 0 1 7 7v26a7 7 0 0 1-7 7H61a7 7 0 0 1-7-7V63a7 7 0 0 1 7-7Z',
      fill: 'accent',
    },
    createCircle(80, 72, 4, 'line'),
    { path: 'M80 74V84' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;
