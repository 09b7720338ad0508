import { type CourseDraft, formatOrdinalHole, getHoleLabel } from '@fairpace/domain';

/** A course, or anything that carries its nines. */
export type NamedNines = Pick<CourseDraft, 'nines'>;

export { formatHoleName, formatHoleTitle } from '@fairpace/domain';

/** `nineName` is empty for a label that is only a number. */
export function splitHoleLabel(label: string): { nineName: string; numberText: string } {
  const spaceIndex = label.lastIndexOf(' ');
  return {
    nineName: label.slice(0, Math.max(0, spaceIndex)),
    numberText: label.slice(spaceIndex + 1),
  };
}

/** For an axis or a map: "13", "R4", or "Li4" where `otherLabels` has a nine called Lakes. */
export function abbreviateHoleLabel(label: string, otherLabels: readonly string[] = []): string {
  const { nineName, numberText } = splitHoleLabel(label);
  const otherNames = otherLabels
    .map((other) => splitHoleLabel(other).nineName)
    .filter((name) => name !== nineName);
  let prefix = '';
  for (const character of nineName) {
    prefix += character;
    if (!otherNames.some((name) => name.startsWith(prefix))) break;
  }
  return `${prefix}${numberText}`;
}

/** "10th tee", "Red 1 tee". */
export function formatTeeName(label: string): string {
  return `${formatOrdinalHole(label)} tee`;
}

/** "7A", or "Red 4 (13A)" on a named nine, because staff know the group as 13A. */
export function formatShotgunHole(holeLabel: string, shotgunLabel: string): string {
  return splitHoleLabel(holeLabel).nineName ? `${holeLabel} (${shotgunLabel})` : shotgunLabel;
}

/** "10", "Red 1", or the hole of a shotgun start. */
export function formatStartHole(
  { startHole, shotgunLabel }: { startHole: number; shotgunLabel?: string | null },
  course: NamedNines,
): string {
  const label = getHoleLabel(course, startHole);
  return shotgunLabel ? formatShotgunHole(label, shotgunLabel) : label;
}
