import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import { type Broadcast, RealtimeGateway } from './realtime.gateway.ts';
import type { Room, SocketEvents } from './realtime.schemas.ts';

/** Inside a transaction, each method takes effect when the transaction commits. */
@Injectable()
export class RealtimeService {
  constructor(
    private readonly database: Database,
    private readonly gateway: RealtimeGateway,
  ) {}

  emitEvent<Name extends keyof SocketEvents>(
    rooms: Room[],
    name: Name,
    payload: SocketEvents[Name],
  ): void {
    this.emitEvents([{ rooms, name, payload }]);
  }

  /** Relays all of `broadcasts` to the other processes in one PostgreSQL notification. */
  emitEvents<Name extends keyof SocketEvents>(broadcasts: Broadcast<Name>[]): void {
    if (broadcasts.length > 0)
      this.database.runAfterCommit(() => this.gateway.emitOnAllProcesses(broadcasts));
  }

  /** Call after a change to these users' sessions, roles, flights or events. */
  syncUserRooms(userIds: string[]): void {
    this.database.runAfterCommit(() => this.gateway.syncUsersOnAllProcesses(userIds));
  }
}
