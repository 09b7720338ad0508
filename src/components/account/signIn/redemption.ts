import { getErrorCode } from '@/api/errors';
import type { Profile } from '@/api/generated';

/** The state of a mutation that redeems a link or a code. */
export interface Redemption {
  error: unknown;
  isPending: boolean;
  variables: { profile?: Profile } | undefined;
}

/** True once the API has reported that the address has no account, and during each further attempt. */
export function isProfileRequired({ error, variables }: Redemption): boolean {
  return getErrorCode(error) === 'profile_required' || variables?.profile !== undefined;
}
