import type { CourseProblem } from '@fairpace/domain';

export const SETUP_TABS = [
  { key: 'map', label: 'Map' },
  { key: 'holes', label: 'Holes' },
  { key: 'tees', label: 'Tee sets' },
  { key: 'cards', label: 'Cards' },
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
  teeSets: 'cards',
  halfwayBreak: 'details',
};

/** Where the user fixes `problem`. */
export function getProblemView({ code, field, holeNumber }: CourseProblem): SetupView {
  if (code === 'repeated_tee_set_name') return { tab: 'tees', holeNumber };
  return { tab: FORM_TABS[field] ?? 'map', holeNumber };
}
