import { deburr } from 'es-toolkit';

/** The words of `text` in lower case, without accents or punctuation. */
export function listSearchTerms(text: string): string[] {
  const normalizedText = deburr(text).toLowerCase().replaceAll(/['’]/g, '');
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function createSearchText({ name, town }: { name: string; town: string }): string {
  return listSearchTerms(`${name} ${town}`).join(' ');
}
