import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { generateToken, hashToken } from '../access/tokens.ts';
import type { EmailSignInResponse, RedeemLinkRequest } from '../auth/auth.schemas.ts';
import { EmailSignInService } from '../auth/emailSignIn.service.ts';
import { Database } from '../database/database.ts';
import type { ClubRole } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import { MailService } from '../mail/mail.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { UsersService } from '../users/users.service.ts';
import { ClubsRepository } from './clubs.repository.ts';
import type { Invitation, InvitationPreview, InvitationRequest } from './clubs.schemas.ts';
import { InvitationsRepository } from './invitations.repository.ts';

const INVITATION_LIFETIME_DAYS = 7;
const INVALID_TOKEN_MESSAGE = 'token is unknown, used, revoked or expired';

const ROLE_DESCRIPTIONS: Record<ClubRole, string> = {
  marshal: 'a marshal',
  admin: 'an admin',
  organiser: 'an event organiser',
};

@Injectable()
export class InvitationsService {
  constructor(
    private readonly database: Database,
    private readonly repository: InvitationsRepository,
    private readonly clubs: ClubsRepository,
    private readonly users: UsersService,
    private readonly emailSignIn: EmailSignInService,
    private readonly mail: MailService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Repeating a request sends a new link and invalidates the earlier one. */
  async sendInvitation(
    clubId: string,
    { email, role }: InvitationRequest,
    senderId: string | null,
  ): Promise<Invitation> {
    const members = await this.clubs.listMembers(clubId);
    if (members.some((member) => member.email === email && member.role === role)) {
      throw new ApiError(
        'already_staff',
        `email ${email} already has role ${role} in club ${clubId}`,
      );
    }

    const club = await this.clubs.getClub(clubId);
    const token = generateToken();
    await this.mail.sendMail(email, {
      subject: `Join ${club.name} on Fairpace`,
      introduction: `${club.name} invites you to Fairpace as ${ROLE_DESCRIPTIONS[role]}.`,
      actionLabel: 'Accept the invitation',
      actionUrl: this.mail.createLink('invitation', token),
      footnote: `The link works once, for ${INVITATION_LIFETIME_DAYS} days.`,
    });
    const sentAt = Date.now();
    const expiresAt = sentAt + INVITATION_LIFETIME_DAYS * MS_PER_DAY;
    return this.repository.upsertInvitation({
      clubId,
      email,
      role,
      senderId,
      tokenHash: hashToken(token),
      sentAt,
      expiresAt,
    });
  }

  async revokeInvitation(clubId: string, invitationId: string): Promise<void> {
    // The deletion waits for a concurrent acceptance, so the query below sees its membership.
    await this.repository.deleteInvitations(clubId, { id: invitationId });
    const name = await this.clubs.findInvitedMemberName(clubId, invitationId);
    if (name !== undefined)
      throw new ApiError('invitation_accepted', `Invitation ${invitationId} is accepted`, { name });
  }

  async previewInvitation(token: string): Promise<InvitationPreview> {
    const preview = await this.repository.findPreview(hashToken(token));
    if (!preview) throw new ApiError('invalid_invitation', INVALID_TOKEN_MESSAGE);
    return preview;
  }

  acceptInvitation({ token, profile }: RedeemLinkRequest): Promise<EmailSignInResponse> {
    return this.database.runInTransaction(async () => {
      const invitation = await this.repository.consumeInvitation(hashToken(token));
      if (!invitation) throw new ApiError('invalid_invitation', INVALID_TOKEN_MESSAGE);

      const response = await this.emailSignIn.signInAddressOwner(invitation.email, profile);
      const userId = response.user.id;
      await this.clubs.insertMembership({
        userId,
        clubId: invitation.clubId,
        role: invitation.role,
        invitationId: invitation.id,
      });
      this.realtime.syncUserRooms([userId]);
      return { ...response, user: await this.users.getUser(userId) };
    });
  }
}
