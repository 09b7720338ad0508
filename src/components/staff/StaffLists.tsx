import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubStaff } from '@/api/generated';
import FactList from '@/components/account/FactList';
import { Card, Column, EmptyView, Row } from '@/components/common';
import { formatCount } from '@/utils';

import InvitationRow from './InvitationRow';
import MemberRow from './MemberRow';
import { ROLE_FACTS } from './roleFacts';

interface StaffListsProps {
  clubId: string;
  staff: ClubStaff;
  onInvite: () => void;
}

export default function StaffLists({ clubId, staff, onInvite }: StaffListsProps): ReactElement {
  const { members, invitations } = staff;
  // The API lists a user once for each role.
  const uniqueMembers = uniqBy(members, ({ userId }) => userId);
  const adminCount = members.filter(({ role }) => role === 'admin').length;

  return (
    <Row wrap gap="md" align="flex-start">
      <Column gap="md" style={styles.lists}>
        <Card isFlush title="Team" subtitle={formatCount(uniqueMembers.length, 'person', 'people')}>
          {uniqueMembers.map((member) => (
            <MemberRow
              key={member.userId}
              clubId={clubId}
              member={member}
              roles={members
                .filter(({ userId }) => userId === member.userId)
                .map(({ role }) => role)}
              adminCount={adminCount}
            />
          ))}
        </Card>
        {invitations.length > 0 ? (
          <Card
            isFlush
            title="Pending invitations"
            subtitle="A role starts once its invitation is accepted"
          >
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} clubId={clubId} invitation={invitation} />
            ))}
          </Card>
        ) : (
          <Card>
            <EmptyView
              illustration="people"
              title="No pending invitations"
              message="Marshals, organisers and admins join by a link that you e-mail to them."
              action={{ label: 'Invite someone', variant: 'tonal', onPress: onInvite }}
            />
          </Card>
        )}
      </Column>
      <Card title="Roles" style={styles.roles}>
        <FactList facts={Object.values(ROLE_FACTS)} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  lists: { flexGrow: 4, flexShrink: 1, flexBasis: 520 },
  roles: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
