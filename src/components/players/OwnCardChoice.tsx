import type { Gender } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { type IconName, useToast } from '@/components/common';
import { useUpdateProfile } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useSession';

import CardChoice from './CardChoice';

interface OwnCardChoiceProps {
  icon?: IconName;
}

/** Saves the choice in the user's profile at once, for every later round. */
export default function OwnCardChoice({ icon }: OwnCardChoiceProps): ReactElement {
  const { displayName, handicap, gender } = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();
  const showToast = useToast();

  function saveGender(newGender: Gender): void {
    mutate(
      { displayName, handicap, gender: newGender },
      { onError: (error) => showToast(getErrorMessage(error), { isError: true }) },
    );
  }

  return (
    <CardChoice icon={icon} value={isPending ? variables.gender : gender} onChange={saveGender} />
  );
}
