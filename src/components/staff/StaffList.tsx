import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClubStaff, Invitation, StaffMember } from '@/api/generated';
import { EmptyView, PagedList, SectionHeading } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { formatCount } from '@/utils';

import InvitationRow from './InvitationRow';
import MemberRow from './MemberRow';

interface StaffListProps {
  clubId: string;
  staff: ClubStaff;
  /** Follows the last row. */
  footer: ReactElement | null;
  onInvite: () => void;
}

type StaffListItem =
  | { type: 'member'; key: string; member: StaffMember }
  | { type: 'invitation'; key: string; invitation: Invitation }
  | { type: 'invitations_heading'; key: string };

/** Fills the list of a 900-point window. */
const INITIAL_ROW_COUNT = 14;

/** The team, then the pending invitations. Virtualised; render it in a flush card. */
export default function StaffList({
  clubId,
  staff: { members, invitations },
  footer,
  onInvite,
}: StaffListProps): ReactElement {
  const dividerStyle = [styles.divider, { borderColor: useAppTheme().colors.outlineVariant }];
  // The API lists a user once for each role.
  const uniqueMembers = uniqBy(members, ({ userId }) => userId);
  const adminCount = members.filter(({ role }) => role === 'admin').length;
  const items: StaffListItem[] = [
    ...uniqueMembers.map((member) => ({ type: 'member' as const, key: member.userId, member })),
    { type: 'invitations_heading', key: 'invitations_heading' },
    ...invitations.map((invitation) => ({
      type: 'invitation' as const,
      key: invitation.id,
      invitation,
    })),
  ];

  function renderItem({ item }: { item: StaffListItem }): ReactElement {
    switch (item.type) {
      case 'member': {
        const memberships = members.filter(({ userId }) => userId === item.member.userId);
        const roles = memberships.map(({ role }) => role);
        return (
          <MemberRow clubId={clubId} member={item.member} roles={roles} adminCount={adminCount} />
        );
      }
      case 'invitation':
        return <InvitationRow clubId={clubId} invitation={item.invitation} />;
      case 'invitations_heading':
        return (
          <View style={dividerStyle}>
            {invitations.length > 0 ? (
              <SectionHeading
                title="Pending invitations"
                subtitle="A role starts once its invitation is accepted"
                style={styles.heading}
              />
            ) : (
              <EmptyView
                illustration="people"
                title="No pending invitations"
                message="Marshals, organisers and admins join by a link that you e-mail to them."
                action={{ label: 'Invite someone', variant: 'tonal', onPress: onInvite }}
              />
            )}
          </View>
        );
    }
  }

  return (
    <PagedList
      isFlush
      data={items}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={renderItem}
      ListHeaderComponent={
        <SectionHeading
          title="Team"
          subtitle={formatCount(uniqueMembers.length, 'person', 'people')}
          style={styles.heading}
        />
      }
      ListFooterComponent={footer && <View style={[dividerStyle, styles.footer]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  heading: { padding: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, padding: spacing.lg },
});
