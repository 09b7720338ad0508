import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { rounds, users } from '../database/schema/index.ts';

const IS_GUEST = and(isNotNull(users.guestFlightId), isNull(users.deletionRequestedAt));

@Injectable()
export class GuestsRepository {
  constructor(private readonly database: Database) {}

  async findGuestId(requestKeyHash: string): Promise<string | undefined> {
    const [guest] = await this.database.client
      .select({ id: users.id })
      .from(users)
      .where(and(IS_GUEST, eq(users.guestRequestKeyHash, requestKeyHash)));
    return guest?.id;
  }

  /** Includes those who have left or were deleted. */
  countFlightGuests(flightId: string): Promise<number> {
    return this.database.client.$count(users, eq(users.guestFlightId, flightId));
  }

  listGuestsCreatedBefore(time: Timestamp): Promise<{ id: string }[]> {
    return this.database.client
      .select({ id: users.id })
      .from(users)
      .where(and(IS_GUEST, lt(users.createdAt, time)));
  }

  listRounds(userId: string): Promise<{ id: string; flightId: string }[]> {
    return this.database.client
      .select({ id: rounds.id, flightId: rounds.flightId })
      .from(rounds)
      .where(eq(rounds.userId, userId));
  }

  async hasRound(userId: string, flightId: string): Promise<boolean> {
    const condition = and(eq(rounds.userId, userId), eq(rounds.flightId, flightId));
    return (await this.database.client.$count(rounds, condition)) > 0;
  }
}
