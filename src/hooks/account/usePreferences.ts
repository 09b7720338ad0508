import {
  type CardMode,
  getLocaleDistanceUnit,
  usePreferencesStore,
} from '@/stores/preferencesStore';
import type { DistanceUnit } from '@/utils';

const LOCALE_DISTANCE_UNIT = getLocaleDistanceUnit();

export function useDistanceUnit(): DistanceUnit {
  return usePreferencesStore((preferences) => preferences.distanceUnit ?? LOCALE_DISTANCE_UNIT);
}

export function setDistanceUnit(distanceUnit: DistanceUnit): void {
  usePreferencesStore.setState({ distanceUnit });
}

export function useCardMode(): CardMode {
  return usePreferencesStore((preferences) => preferences.cardMode);
}

export function setCardMode(cardMode: CardMode): void {
  usePreferencesStore.setState({ cardMode });
}
