import { DELETED_USER_NAME } from '@fairpace/domain';

import { getFirstName } from '@/utils';

const MAX_SURNAME_PREFIX_LENGTH = 4;

/** From the shortest: "John", "John S", "John Sm", "John Smi", "John Smit", "John Smith". */
function listAbbreviations(name: string): string[] {
  const [, ...otherWords] = name.trim().split(/\s+/);
  const surname = [...(otherWords.at(-1) ?? '')];
  if (name === DELETED_USER_NAME || surname.length === 0) return [name];
  const prefixes = surname
    .slice(0, MAX_SURNAME_PREFIX_LENGTH)
    .map((_, index) => surname.slice(0, index + 1).join(''));
  return [getFirstName(name), ...prefixes.map((prefix) => `${getFirstName(name)} ${prefix}`), name];
}

/** The shortest form of each name that no other name shares. */
export function abbreviateNames(names: string[]): string[] {
  return names.map((name) => {
    const otherForms = names.filter((other) => other !== name).flatMap(listAbbreviations);
    return listAbbreviations(name).find((form) => !otherForms.includes(form)) ?? name;
  });
}

/** Equal labels become "John 1" and "John 2". */
export function numberEqualLabels(labels: string[]): string[] {
  return labels.map((label, index) => {
    const isUnique = labels.indexOf(label) === labels.lastIndexOf(label);
    return isUnique
      ? label
      : `${label} ${labels.slice(0, index + 1).filter((other) => other === label).length}`;
  });
}
