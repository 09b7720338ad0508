import type { ClubRole } from '@/api/generated';
import type { Fact } from '@/components/account/FactList';
import { ROLE_LABELS } from '@/utils/roles';

export const ROLES: ClubRole[] = ['marshal', 'organiser', 'admin'];

export const ROLE_FACTS: Record<ClubRole, Fact> = {
  marshal: {
    icon: 'golf-cart',
    title: ROLE_LABELS.marshal,
    description: 'Follows and messages flights, suspends play and reads statistics.',
  },
  organiser: {
    icon: 'trophy-outline',
    title: ROLE_LABELS.organiser,
    description: 'Runs their own events, with start lists, leaderboards and sponsors.',
  },
  admin: {
    icon: 'shield-account-outline',
    title: ROLE_LABELS.admin,
    description: 'Marshals, runs events, and manages courses, daily flags, sponsors and staff.',
  },
};
