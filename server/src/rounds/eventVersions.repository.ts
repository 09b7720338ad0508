import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { events, eventVersions } from '../database/schema/index.ts';

const EVENT_ID = sql.placeholder('eventId');

/** Counts the changes to an event's standings, so that every process can tell that its copy is current. */
@Injectable()
export class EventVersionsRepository {
  constructor(private readonly database: Database) {}

  async getVersion(eventId: string): Promise<number> {
    const [row] = await this.database.runPreparedQuery(
      'select_event_version',
      { eventId },
      (client) => client.select().from(eventVersions).where(eq(eventVersions.eventId, EVENT_ID)),
    );
    return row?.version ?? 0;
  }

  /** Does nothing for a deleted event. */
  async incrementVersion(eventId: string): Promise<void> {
    await this.database.runPreparedQuery('increment_event_version', { eventId }, (client) =>
      client
        .insert(eventVersions)
        .select(
          client
            .select({ eventId: events.id, version: sql<number>`1`.as('version') })
            .from(events)
            .where(eq(events.id, EVENT_ID)),
        )
        .onConflictDoUpdate({
          target: eventVersions.eventId,
          set: { version: sql`${eventVersions.version} + 1` },
        }),
    );
  }
}
