import { DELETED_USER_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { NOW } from '../database/schema/columns.ts';
import { clubMemberships, type ClubRole, clubs, users } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import type { UserClub } from './users.schemas.ts';

export type UserRow = typeof users.$inferSelect;
export type AccountRow = UserRow & { email: string };

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when another user has the address. */
  async insertUser(user: typeof users.$inferInsert): Promise<UserRow | undefined> {
    const [row] = await this.database.client
      .insert(users)
      .values(user)
      .onConflictDoNothing()
      .returning();
    return row;
  }

  async getUser(userId: string): Promise<UserRow> {
    return getSingleRow(
      await this.database.client.select().from(users).where(eq(users.id, userId)),
    );
  }

  /** Throws `unauthenticated` for a user without an address. */
  async getAccount(userId: string): Promise<AccountRow> {
    const { email, ...user } = await this.getUser(userId);
    if (email === null) throw new ApiError('unauthenticated', `User ${userId} has no account`);
    return { ...user, email };
  }

  async findUserByEmail(email: string): Promise<UserRow | undefined> {
    const [row] = await this.database.client.select().from(users).where(eq(users.email, email));
    return row;
  }

  async updateUser(userId: string, changes: Partial<UserRow>): Promise<void> {
    await this.database.client
      .update(users)
      .set(changes)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
  }

  listUserClubs(userId: string): Promise<UserClub[]> {
    return this.database.client
      .select({
        id: clubs.id,
        name: clubs.name,
        roles: sql<ClubRole[]>`array_agg(${clubMemberships.role} order by ${clubMemberships.role})`,
      })
      .from(clubMemberships)
      .innerJoin(clubs, eq(clubs.id, clubMemberships.clubId))
      .where(eq(clubMemberships.userId, userId))
      .groupBy(clubs.id)
      .orderBy(clubs.name, clubs.id);
  }

  async anonymizeUser(userId: string): Promise<void> {
    await this.database.client
      .update(users)
      .set({
        displayName: DELETED_USER_NAME,
        email: null,
        emailVerifiedAt: null,
        handicap: null,
        gender: null,
        passwordHash: null,
        deletionRequestedAt: NOW,
      })
      .where(eq(users.id, userId));
  }
}
