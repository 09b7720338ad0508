import type { FlightRecord, Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, not, sql } from 'drizzle-orm';

import { Database, type DrizzleClient } from '../../database/database.ts';
import { type RowQuery, toJsonObject } from '../../database/jsonRows.ts';
import {
  fixes,
  flightBaselines,
  flightCommands,
  flights,
  type StoredCommand,
} from '../../database/schema/index.ts';
import { UNDOABLE_COMMAND_TYPES, type UndoableCommand } from '../schemas/commands.schemas.ts';
import type { UserFix } from '../state/flightState.ts';

type CommandRow = typeof flightCommands.$inferSelect;
type NewCommandRow = Pick<CommandRow, 'id' | 'input' | 'authorId' | 'authorRole'>;

const FLIGHT_ID = sql.placeholder('flightId');
const COMMAND_TYPE = sql<UndoableCommand['type']>`${flightCommands.input} ->> 'type'`;
const IS_AFTER_BASELINE = and(isNull(flightCommands.undoneAt), not(flightCommands.isInBaseline));

/** A subquery for a query of `flights`. */
export function selectLastUndoableCommand(client: DrizzleClient): RowQuery<UndoableCommand> {
  const row = toJsonObject({
    id: flightCommands.id,
    type: COMMAND_TYPE,
    at: flightCommands.recordedAt,
    holeNumber: sql<number | null>`(${flightCommands.input} ->> 'holeNumber')::int`,
    authorRole: flightCommands.authorRole,
  });
  return client
    .select({ row })
    .from(flightCommands)
    .where(
      and(
        eq(flightCommands.flightId, flights.id),
        inArray(COMMAND_TYPE, [...UNDOABLE_COMMAND_TYPES]),
        IS_AFTER_BASELINE,
        not(flights.isBaselinePending),
      ),
    )
    .orderBy(desc(flightCommands.recordedAt), desc(flightCommands.sequenceNumber))
    .limit(1);
}

/** Commands, baselines and stored fixes. Write with the flight locked. */
@Injectable()
export class FlightInputsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false, and stores nothing, when the flight has a command with that id. */
  async insertCommand(flightId: string, command: NewCommandRow): Promise<boolean> {
    const parameters = { ...command, flightId, recordedAt: command.input.at };
    const { rowCount } = await this.database.runPreparedQuery(
      'insert_flight_command',
      parameters,
      (client) =>
        client
          .insert(flightCommands)
          .values({
            flightId: FLIGHT_ID,
            id: sql.placeholder('id'),
            recordedAt: sql.placeholder('recordedAt'),
            input: sql.placeholder('input'),
            authorId: sql.placeholder('authorId'),
            authorRole: sql.placeholder('authorRole'),
          })
          .onConflictDoNothing(),
    );
    return rowCount === 1;
  }

  async findCommand(flightId: string, commandId: string): Promise<CommandRow | undefined> {
    const [row] = await this.database.client
      .select()
      .from(flightCommands)
      .where(and(eq(flightCommands.flightId, flightId), eq(flightCommands.id, commandId)));
    return row;
  }

  /** Those that are neither undone nor in the baseline, in the order of their arrival. */
  listCommands(flightId: string): Promise<{ id: string; input: StoredCommand }[]> {
    return this.database.client
      .select({ id: flightCommands.id, input: flightCommands.input })
      .from(flightCommands)
      .where(and(eq(flightCommands.flightId, flightId), IS_AFTER_BASELINE))
      .orderBy(flightCommands.sequenceNumber);
  }

  async markCommandsUndone(flightId: string, commandIds: string[], at: Timestamp): Promise<void> {
    await this.database.client
      .update(flightCommands)
      .set({ undoneAt: at })
      .where(and(eq(flightCommands.flightId, flightId), inArray(flightCommands.id, commandIds)));
  }

  async updateCommand(flightId: string, commandId: string, input: StoredCommand): Promise<void> {
    await this.database.client
      .update(flightCommands)
      .set({ input })
      .where(and(eq(flightCommands.flightId, flightId), eq(flightCommands.id, commandId)));
  }

  listFixesAfter(flightId: string, after: Timestamp): Promise<UserFix[]> {
    const { deviceId, userId, lat, lng, accuracyMeters, recordedAt: at } = fixes;
    return this.database.client
      .select({ type: sql<'fix'>`'fix'`, deviceId, userId, lat, lng, accuracyMeters, at })
      .from(fixes)
      .where(and(eq(fixes.flightId, flightId), gt(at, after)));
  }

  async findBaseline(flightId: string): Promise<FlightRecord | undefined> {
    const [row] = await this.database.client
      .select({ record: flightBaselines.record })
      .from(flightBaselines)
      .where(eq(flightBaselines.flightId, flightId));
    return row?.record;
  }

  /** With a `record` of null, a recalculation starts from the flight's first input again. */
  async replaceBaseline(flightId: string, record: FlightRecord | null): Promise<void> {
    const { client } = this.database;
    await client.delete(flightBaselines).where(eq(flightBaselines.flightId, flightId));
    if (record) await client.insert(flightBaselines).values({ flightId, record });
    await client
      .update(flightCommands)
      .set({ isInBaseline: record !== null })
      .where(eq(flightCommands.flightId, flightId));
  }

  /** The caller marks the baselines of `flightIds` as pending. */
  async eraseUserInputs(userId: string, flightIds: string[]): Promise<void> {
    const { client } = this.database;
    await client.delete(fixes).where(eq(fixes.userId, userId));
    await client.delete(flightBaselines).where(inArray(flightBaselines.flightId, flightIds));
    await client
      .update(flightCommands)
      .set({ authorId: null })
      .where(eq(flightCommands.authorId, userId));
  }
}
