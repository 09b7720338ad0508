import type { CourseProblem } from '@fairpace/domain';

export const SETUP_TABS = [
  { key: 'map', label: 'Map' },
  { key: 'holes', label: 'Holes' },
  { key: 'tees', label: 'Tee sets' },
  { key: 'details', label: 'Details' },
] as const;

export type SetupTab = (typeof SETUP_TABS)[number]['key'];

/** What the URL holds of the editor. */
export interface SetupView {
  /** Undefined until the user chooses one. */
  tab: SetupTab | undefined;
  holeNumber: number | null;
}

const FORM_TABS: Partial<Record<CourseProblem['field'], SetupTab>> = {
  par: 'holes',
  strokeIndex: 'holes',
  teeSets: 'tees',
  halfwayBreak: 'details',
};

/** Where the user fixes `problem`. */
export function getProblemView({ field, holeNumber }: CourseProblem): SetupView {
  return { tab: FORM_TABS[field] ?? 'map', holeNumber };
}
