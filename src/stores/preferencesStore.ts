import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DistanceUnit } from '@/utils';

import { createPersistOptions } from './persistOptions';

/** Regions whose golf courses are measured in yards, also where daily life is metric. */
const YARD_REGION_CODES = ['US', 'GB', 'CA', 'JP'];

/** What the scorecard shows beside each score. */
export type CardMode = 'putts' | 'net' | 'points';

interface Preferences {
  /** Outside an event. */
  cardMode: CardMode;
  /** Null until the user chooses. */
  distanceUnit: DistanceUnit | null;
  /** The playable course that staff screens last showed, by club id. */
  staffCourseIds: Record<string, string>;
  /** The tee that the starter last chose on the tee sheet. */
  starterTeeKey?: string;
}

export const usePreferencesStore = create(
  persist(
    (): Preferences => ({ cardMode: 'putts', distanceUnit: null, staffCourseIds: {} }),
    createPersistOptions<Preferences>('preferences'),
  ),
);

export function getLocaleDistanceUnit(): DistanceUnit {
  return YARD_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'yards' : 'meters';
}

export function clearPreferences(): void {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
}
