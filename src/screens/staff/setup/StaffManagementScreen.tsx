import { type ReactElement, useState } from 'react';

import { Button, QueryView, SkeletonList } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import InviteDialog from '@/components/staff/InviteDialog';
import StaffList from '@/components/staff/StaffList';
import StaffPanes from '@/components/staff/StaffPanes';
import { useStaff } from '@/hooks/staff/useStaff';
import { useStaffScope } from '@/hooks/staff/useStaffScope';

export default function StaffManagementScreen(): ReactElement {
  const { club } = useStaffScope();
  const staffQuery = useStaff(club.id);
  const [isInviting, setIsInviting] = useState(false);
  const openInviteDialog = (): void => setIsInviting(true);

  return (
    <ConsolePage
      layout="fixed"
      title="Staff"
      subtitle={club.name}
      actions={
        <Button icon="account-plus-outline" label="Invite staff" onPress={openInviteDialog} />
      }
    >
      <QueryView
        query={staffQuery}
        skeleton={<StaffPanes renderList={() => <SkeletonList variant="rows" />} />}
      >
        {(staff) => (
          <StaffPanes
            renderList={(footer) => (
              <StaffList
                clubId={club.id}
                staff={staff}
                footer={footer}
                onInvite={openInviteDialog}
              />
            )}
          />
        )}
      </QueryView>
      {isInviting && <InviteDialog clubId={club.id} onDismiss={() => setIsInviting(false)} />}
    </ConsolePage>
  );
}
