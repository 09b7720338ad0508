import { type ReactElement, useState } from 'react';

import { Button, QueryView } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import InviteDialog from '@/components/staff/InviteDialog';
import StaffLists from '@/components/staff/StaffLists';
import { useStaff } from '@/hooks/useStaff';
import { useStaffScope } from '@/hooks/useStaffScope';

export default function StaffManagementScreen(): ReactElement {
  const { club } = useStaffScope();
  const staffQuery = useStaff(club.id);
  const [isInviting, setIsInviting] = useState(false);
  const openInviteDialog = (): void => setIsInviting(true);

  return (
    <ConsolePage
      title="Staff"
      subtitle={club.name}
      actions={
        <Button icon="account-plus-outline" label="Invite staff" onPress={openInviteDialog} />
      }
    >
      <QueryView query={staffQuery}>
        {(staff) => <StaffLists clubId={club.id} staff={staff} onInvite={openInviteDialog} />}
      </QueryView>
      {isInviting && <InviteDialog clubId={club.id} onDismiss={() => setIsInviting(false)} />}
    </ConsolePage>
  );
}
