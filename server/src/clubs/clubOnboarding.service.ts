import { Injectable } from '@nestjs/common';

import { StartupError } from '../config/serverConfig.ts';
import { Database } from '../database/database.ts';
import { type Club, ClubsRepository } from './clubs.repository.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { InvitationsService } from './invitations.service.ts';

/** The operator's commands. Each changes nothing when its invitation cannot be sent. */
@Injectable()
export class ClubOnboardingService {
  constructor(
    private readonly database: Database,
    private readonly clubs: ClubsRepository,
    private readonly invitationsRepository: InvitationsRepository,
    private readonly invitations: InvitationsService,
  ) {}

  async createClub(name: string, adminEmail: string): Promise<Club> {
    const [existingClub] = await this.clubs.listClubsByName(name);
    if (existingClub)
      throw new StartupError(
        `Club "${existingClub.name}" exists. To resend its first invitation, run club:invite.`,
      );
    return this.database.runInTransaction(async () =>
      this.replaceInvitation(await this.clubs.insertClub(name), adminEmail),
    );
  }

  /** Invites the first admin again. Earlier links stop working, also those to other addresses. */
  async resendFirstInvitation(name: string, adminEmail: string): Promise<Club> {
    const clubs = await this.clubs.listClubsByName(name);
    for (const club of clubs) {
      if ((await this.clubs.listMembers(club.id)).length === 0)
        return this.database.runInTransaction(() => this.replaceInvitation(club, adminEmail));
    }
    throw new StartupError(
      clubs.length === 0
        ? `No club has the name "${name}".`
        : `Club "${name}" has an admin, who can invite staff in the console.`,
    );
  }

  private async replaceInvitation(club: Club, email: string): Promise<Club> {
    await this.invitationsRepository.deleteInvitations(club.id, { role: 'admin' });
    await this.invitations.sendInvitation(club.id, { email, role: 'admin' }, null);
    return club;
  }
}
