import type { ReactElement } from 'react';

import type { ClubRole } from '@/api/generated';
import { Chip } from '@/components/common';
import type { Tone } from '@/theme';

import { ROLE_FACTS } from './roleFacts';

interface RoleChipProps {
  clubRole: ClubRole;
}

const ROLE_TONES: Record<ClubRole, Tone> = { marshal: 'ok', organiser: 'info', admin: 'leader' };

export default function RoleChip({ clubRole }: RoleChipProps): ReactElement {
  const { icon, title } = ROLE_FACTS[clubRole];
  return <Chip icon={icon} label={title} tone={ROLE_TONES[clubRole]} />;
}
