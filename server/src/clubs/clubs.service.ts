import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { ClubRole } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type Club, ClubsRepository } from './clubs.repository.ts';
import type { ClubStaff, StaffMember } from './clubs.schemas.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { EventsRepository } from '../events/events.repository.ts';

interface MemberChange {
  clubId: string;
  userId: string;
  requestedByUserId: string;
}

@Injectable()
export class ClubsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ClubsRepository,
    private readonly invitations: InvitationsRepository,
    private readonly realtime: RealtimeService,
    private readonly events: EventsRepository,
  ) {}

  async getStaff(clubId: string): Promise<ClubStaff> {
    return {
      members: await this.repository.listMembers(clubId),
      invitations: await this.invitations.listInvitations(clubId),
    };
  }

  async removeRoles(change: MemberChange, roles: ClubRole[]): Promise<void> {
    const { clubId, userId } = change;
    await this.database.runInTransaction(async () => {
      const club = await this.repository.lockClub(clubId);
      const [member] = await this.listMemberships(change);
      await this.repository.deleteMemberships(clubId, userId, roles);
      // A pending invitation would let a removed member back in.
      if (member?.email && (await this.listMemberships(change)).length === 0)
        await this.invitations.deleteInvitations(clubId, { email: member.email });
      await this.completeChange(club, change);
    });
  }

  /** Replaces all of a member's roles with `role`. */
  async changeRole(change: MemberChange, role: ClubRole): Promise<void> {
    const { clubId, userId } = change;
    await this.database.runInTransaction(async () => {
      const club = await this.repository.lockClub(clubId);
      const memberships = await this.listMemberships(change);
      const retained = memberships.find((member) => member.role === role) ?? memberships[0];
      if (!retained?.email)
        throw new ApiError('not_found', `User ${userId} has no role in club ${clubId}`);

      const otherRoles = memberships.filter((other) => other !== retained).map(({ role }) => role);
      await this.repository.deleteMemberships(clubId, userId, otherRoles);
      await this.repository.changeRole(clubId, userId, retained.role, role);
      await this.invitations.deleteInvitations(clubId, { email: retained.email, role });
      await this.completeChange(club, change);
    });
  }

  private async listMemberships({ clubId, userId }: MemberChange): Promise<StaffMember[]> {
    const members = await this.repository.listMembers(clubId);
    return members.filter((member) => member.userId === userId);
  }

  /**
   * Revokes the invitations that a former admin sent. The events of a user who can no longer
   * organise pass to an admin, preferably the requester.
   */
  private async completeChange(club: Club, change: MemberChange): Promise<void> {
    const { clubId, userId, requestedByUserId } = change;
    const members = await this.repository.listMembers(clubId);
    const admins = members.filter((member) => member.role === 'admin');
    const successor = admins.find((admin) => admin.userId === requestedByUserId) ?? admins[0];
    if (!successor)
      throw new ApiError('last_admin', `User ${userId} is the only admin of club ${clubId}`, {
        clubId,
        clubName: club.name,
      });

    const roles = members.filter((member) => member.userId === userId).map(({ role }) => role);
    if (!roles.includes('admin'))
      await this.invitations.deleteInvitations(clubId, { senderId: userId });
    if (roles.every((role) => role === 'marshal'))
      await this.events.transferEvents(clubId, userId, successor.userId);
    this.realtime.syncUserRooms([userId, successor.userId]);
  }
}
