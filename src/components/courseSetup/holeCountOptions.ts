export const HOLE_COUNT_OPTIONS = [
  { value: 9, label: '9 holes' },
  { value: 18, label: '18 holes' },
] as const;
