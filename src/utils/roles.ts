import type { ClubRole } from '@/api/generated';

export const ROLE_LABELS: Record<ClubRole, string> = {
  marshal: 'Marshal',
  admin: 'Admin',
  organiser: 'Organiser',
};

export function formatRoles(roles: ClubRole[]): string {
  return roles.map((role) => ROLE_LABELS[role]).join(', ') || 'Golfer';
}
