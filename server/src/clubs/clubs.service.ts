import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { ClubRole } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type Club, ClubsRepository } from './clubs.repository.ts';
import type { ClubStaff } from './clubs.schemas.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { InvitationsService } from './invitations.service.ts';

interface RoleRemoval {
  clubId: string;
  userId: string;
  roles: ClubRole[];
  requestedByUserId: string;
}

@Injectable()
export class ClubsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ClubsRepository,
    private readonly invitationsRepository: InvitationsRepository,
    private readonly invitations: InvitationsService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Creates no club when the invitation cannot be sent. */
  createClub(name: string, adminEmail: string): Promise<Club> {
    return this.database.runInTransaction(async () => {
      const club = await this.repository.insertClub(name);
      await this.invitations.sendInvitation(club.id, { email: adminEmail, role: 'admin' });
      return club;
    });
  }

  async getStaff(clubId: string): Promise<ClubStaff> {
    return {
      members: await this.repository.listMembers(clubId),
      invitations: await this.invitationsRepository.listInvitations(clubId),
    };
  }

  /** The events of a user who can no longer organise pass to an admin, preferably the requester. */
  async removeRoles({ clubId, userId, roles, requestedByUserId }: RoleRemoval): Promise<void> {
    await this.database.runInTransaction(async () => {
      const club = await this.repository.lockClub(clubId);
      await this.repository.deleteMemberships(clubId, userId, roles);

      const members = await this.repository.listMembers(clubId);
      const admins = members.filter((member) => member.role === 'admin');
      const successor = admins.find((admin) => admin.userId === requestedByUserId) ?? admins[0];
      if (!successor)
        throw new ApiError('last_admin', `User ${userId} is the only admin of club ${clubId}`, {
          clubId,
          clubName: club.name,
        });

      const canOrganise = members.some(
        (member) => member.userId === userId && member.role !== 'marshal',
      );
      if (!canOrganise) await this.repository.transferEvents(clubId, userId, successor.userId);
      this.realtime.syncUserRooms([userId, successor.userId]);
    });
  }
}
