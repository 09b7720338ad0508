export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  sm: 6,
  chip: 10,
  field: 14,
  banner: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;

export const durationsMs = { short: 150, medium: 250 } as const;

export const DISABLED_OPACITY = 0.4;
