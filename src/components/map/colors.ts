import Color from 'color';

export function setOpacity(color: string, opacity: number): string {
  return Color(color).alpha(opacity).rgb().string();
}

/** `weight` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, baseColor: string, weight: number): string {
  return Color(baseColor).mix(Color(color), weight).hex();
}
