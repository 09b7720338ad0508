import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { clubMemberships, type ClubRole, clubs, users } from '../database/schema/index.ts';
import type { StaffMember } from './clubs.schemas.ts';

export type Club = typeof clubs.$inferSelect;

@Injectable()
export class ClubsRepository {
  constructor(private readonly database: Database) {}

  async insertClub(name: string): Promise<Club> {
    return getSingleRow(await this.database.client.insert(clubs).values({ name }).returning());
  }

  async getClub(clubId: string): Promise<Club> {
    return getSingleRow(
      await this.database.client.select().from(clubs).where(eq(clubs.id, clubId)),
    );
  }

  /** Ignores case. Earlier releases allowed several clubs with one name. */
  listClubsByName(name: string): Promise<Club[]> {
    return this.database.client
      .select()
      .from(clubs)
      .where(sql`lower(${clubs.name}) = lower(${name})`)
      .orderBy(clubs.createdAt);
  }

  /** Serialises changes to the club's staff until the transaction ends. */
  async lockClub(clubId: string): Promise<Club> {
    return getSingleRow(
      await this.database.client
        .select()
        .from(clubs)
        .where(eq(clubs.id, clubId))
        .for('no key update'),
    );
  }

  listMembers(clubId: string): Promise<StaffMember[]> {
    return this.database.client
      .select({
        userId: users.id,
        displayName: users.displayName,
        email: users.email,
        role: clubMemberships.role,
      })
      .from(clubMemberships)
      .innerJoin(users, eq(users.id, clubMemberships.userId))
      .where(eq(clubMemberships.clubId, clubId))
      .orderBy(users.displayName, users.id, clubMemberships.role);
  }

  async findInvitedMemberName(clubId: string, invitationId: string): Promise<string | undefined> {
    const [member] = await this.database.client
      .select({ name: users.displayName })
      .from(clubMemberships)
      .innerJoin(users, eq(users.id, clubMemberships.userId))
      .where(
        and(eq(clubMemberships.clubId, clubId), eq(clubMemberships.invitationId, invitationId)),
      );
    return member?.name;
  }

  async insertMembership(membership: typeof clubMemberships.$inferInsert): Promise<void> {
    await this.database.client.insert(clubMemberships).values(membership).onConflictDoNothing();
  }

  async deleteMemberships(clubId: string, userId: string, roles: ClubRole[]): Promise<void> {
    await this.database.client
      .delete(clubMemberships)
      .where(
        and(
          eq(clubMemberships.clubId, clubId),
          eq(clubMemberships.userId, userId),
          inArray(clubMemberships.role, roles),
        ),
      );
  }

  async changeRole(clubId: string, userId: string, from: ClubRole, to: ClubRole): Promise<void> {
    await this.database.client
      .update(clubMemberships)
      .set({ role: to })
      .where(
        and(
          eq(clubMemberships.clubId, clubId),
          eq(clubMemberships.userId, userId),
          eq(clubMemberships.role, from),
        ),
      );
  }
}
