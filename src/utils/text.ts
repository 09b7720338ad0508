import { formatNumber } from './numbers';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order, with "Guest 2" before "Guest 10". */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}

/** "1 flight", "1,284 flights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Joins the non-empty `parts` with middle dots: "Par 4 · 352 m". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/, '');
}

/** "A, B and C". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
