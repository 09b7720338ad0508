import { deburr } from 'es-toolkit';

/** True when `name` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(name: string, searchText: string): boolean {
  const normalizeText = (text: string): string => deburr(text).toLowerCase();
  return normalizeText(searchText)
    .split(/[\s,]+/)
    .every((word) => normalizeText(name).includes(word));
}
