import { usePreferencesStore } from '@/stores/preferencesStore';

export function setStarterTeeKey(starterTeeKey: string): void {
  usePreferencesStore.setState({ starterTeeKey });
}

/** The tee that the starter last chose on this device. */
export function useStarterTeeKey(): string | undefined {
  return usePreferencesStore(({ starterTeeKey }) => starterTeeKey);
}
