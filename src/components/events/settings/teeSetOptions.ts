import type { TeeSet } from '@/api/generated';
import type { SelectOption } from '@/components/forms/inputs/Select';

export function listTeeSetOptions(teeSets: TeeSet[]): SelectOption<string>[] {
  return teeSets.map(({ id, name, courseRating, slope }) => ({
    value: id,
    label: name,
    description: courseRating && slope ? `Rating ${courseRating}, slope ${slope}` : 'Not rated',
  }));
}

export function findTeeSetName(teeSets: TeeSet[], teeSetId: string | null): string | undefined {
  return teeSets.find(({ id }) => id === teeSetId)?.name;
}
