import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { events, eventVersions } from '../database/schema/index.ts';

/** A process whose standings are further behind reads every card again. */
const MAX_LOGGED_CHANGE_COUNT = 32;

const EVENT_ID = sql.placeholder('eventId');
const CHANGE = sql`jsonb_build_array(${sql.placeholder('roundId')}::uuid)`;
const LATEST_CHANGES_PATH = sql.raw(`'$[last - ${MAX_LOGGED_CHANGE_COUNT - 1} to last]'`);

export type EventVersion = Omit<typeof eventVersions.$inferSelect, 'eventId'>;

/** The rounds whose scores changed after `knownVersion`. Null when anything else may have changed. */
export function listChangedRoundIds(
  { version, changedRoundIds }: EventVersion,
  knownVersion: number,
): string[] | null {
  const roundIds = changedRoundIds.slice(knownVersion - version).filter((id) => id !== null);
  return roundIds.length === version - knownVersion ? roundIds : null;
}

/** Counts the changes to an event's standings, so that every process can tell that its copy is current. */
@Injectable()
export class EventVersionsRepository {
  constructor(private readonly database: Database) {}

  async getVersion(eventId: string): Promise<EventVersion> {
    const [row] = await this.database.runPreparedQuery(
      'select_event_version',
      { eventId },
      (client) => client.select().from(eventVersions).where(eq(eventVersions.eventId, EVENT_ID)),
    );
    return row ?? { version: 0, changedRoundIds: [] };
  }

  /** `roundId` is set when only that round's scores changed. Does nothing for a deleted event. */
  async incrementVersion(eventId: string, roundId: string | null): Promise<void> {
    await this.database.runPreparedQuery(
      'increment_event_version',
      { eventId, roundId },
      (client) =>
        client
          .insert(eventVersions)
          .select(
            client
              .select({
                eventId: events.id,
                version: sql`1`.as('version'),
                changedRoundIds: CHANGE.as('changed_round_ids'),
              })
              .from(events)
              .where(eq(events.id, EVENT_ID)),
          )
          .onConflictDoUpdate({
            target: eventVersions.eventId,
            set: {
              version: sql`${eventVersions.version} + 1`,
              changedRoundIds: sql`jsonb_path_query_array(${eventVersions.changedRoundIds} || ${CHANGE}, ${LATEST_CHANGES_PATH})`,
            },
          }),
    );
  }
}
