import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { NOW } from '../database/schema/columns.ts';
import { clubs, invitations, users } from '../database/schema/index.ts';
import type { InvitationPreview } from './clubs.schemas.ts';

type InvitationRow = typeof invitations.$inferSelect;

function matchValidToken(tokenHash: string): SQL | undefined {
  return and(eq(invitations.tokenHash, tokenHash), gt(invitations.expiresAt, NOW));
}

@Injectable()
export class InvitationsRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the token of an earlier invitation for the same club, address and role. */
  async upsertInvitation(invitation: Omit<InvitationRow, 'id'>): Promise<InvitationRow> {
    const rows = await this.database.client
      .insert(invitations)
      .values(invitation)
      .onConflictDoUpdate({
        target: [invitations.clubId, invitations.email, invitations.role],
        set: invitation,
      })
      .returning();
    return getSingleRow(rows);
  }

  listInvitations(clubId: string): Promise<InvitationRow[]> {
    return this.database.client
      .select()
      .from(invitations)
      .where(eq(invitations.clubId, clubId))
      .orderBy(desc(invitations.sentAt));
  }

  async findPreview(tokenHash: string): Promise<InvitationPreview | undefined> {
    const [preview] = await this.database.client
      .select({
        email: invitations.email,
        role: invitations.role,
        clubId: clubs.id,
        clubName: clubs.name,
        hasAccount: isNotNull(users.id).mapWith(Boolean),
      })
      .from(invitations)
      .innerJoin(clubs, eq(clubs.id, invitations.clubId))
      .leftJoin(users, eq(users.email, invitations.email))
      .where(matchValidToken(tokenHash));
    return preview;
  }

  /** Deletes and returns a valid invitation. Of concurrent callers, one gets it. */
  async consumeInvitation(tokenHash: string): Promise<InvitationRow | undefined> {
    const [invitation] = await this.database.client
      .delete(invitations)
      .where(matchValidToken(tokenHash))
      .returning();
    return invitation;
  }

  /** Deletes the club's invitations that match every given value. */
  async deleteInvitations(
    clubId: string,
    { id, email, role, senderId }: Partial<InvitationRow>,
  ): Promise<void> {
    await this.database.client
      .delete(invitations)
      .where(
        and(
          eq(invitations.clubId, clubId),
          id ? eq(invitations.id, id) : undefined,
          email ? eq(invitations.email, email) : undefined,
          role ? eq(invitations.role, role) : undefined,
          senderId ? eq(invitations.senderId, senderId) : undefined,
        ),
      );
  }

  async deleteRecipientInvitations(email: string): Promise<void> {
    await this.database.client.delete(invitations).where(eq(invitations.email, email));
  }
}
