import type { ReactElement } from 'react';

import { getErrorMessage, getErrorResponse } from '@/api/errors';
import { Notice } from '@/components/common';
import { FormError } from '@/components/forms';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

interface DeletionErrorProps {
  /** The deletion mutation's `error`. */
  error: unknown;
}

/** Leads a club's only admin to the screen where they can invite another one. */
export default function DeletionError({ error }: DeletionErrorProps): ReactElement {
  const navigation = useRootNavigation();
  const response = getErrorResponse(error);
  if (response?.code !== 'last_admin') return <FormError error={error} />;

  const params = { clubId: String(response.params.clubId) };
  return (
    <Notice
      tone="warning"
      action={{
        label: 'Invite an admin',
        onPress: () =>
          navigation.navigate('Staff', { screen: 'StaffManagement', params }, { pop: true }),
      }}
    >
      {getErrorMessage(error)}
    </Notice>
  );
}
