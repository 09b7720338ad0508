import { resolveApiUrl } from '@/api/apiClient';
import { createJoinUrl } from '@/utils';

import { useServices } from '../common/useServices';

/** Returns a function that builds the link for a flight or event code. */
export function useJoinUrl(): (code: string) => string {
  const consoleUrl = useServices().browser?.consoleUrl ?? resolveApiUrl('/console');
  return (code) => createJoinUrl(consoleUrl, code);
}
