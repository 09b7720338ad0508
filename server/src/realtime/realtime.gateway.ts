import { Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import { chunk } from 'es-toolkit';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { AccessService } from '../access/access.service.ts';
import type { Session } from '../access/sessions.repository.ts';
import { type DomainEvent, DomainEvents } from '../domainEvents/domainEvents.ts';
import { ApiError } from '../errors/apiError.ts';
import type { Room, SocketEvents } from './realtime.schemas.ts';
import { RoomsRepository } from './rooms.repository.ts';

/** Bounds how long a revocation can be missed while the relay between processes reconnects. */
const ROOM_SYNC_INTERVAL_MS = 30_000;
/** Requests and events are handled between batches. */
const ROOM_SYNC_BATCH_SIZE = 200;

export interface Broadcast<Name extends keyof SocketEvents = keyof SocketEvents> {
  rooms: Room[];
  name: Name;
  payload: SocketEvents[Name];
}

interface InterProcessEvents {
  broadcasts: (broadcasts: Broadcast[]) => void;
  domainEvent: (event: DomainEvent) => void;
  accessChanged: (userIds: string[]) => void;
}

type SessionServer = Server<DefaultEventsMap, DefaultEventsMap, InterProcessEvents, Session>;
type SessionSocket = Socket<DefaultEventsMap, DefaultEventsMap, InterProcessEvents, Session>;

/** Authenticates sockets and decides their rooms. Features use `RealtimeService`. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit {
  private readonly logger = new Logger(RealtimeGateway.name);

  @WebSocketServer()
  private readonly server!: SessionServer;

  constructor(
    private readonly access: AccessService,
    private readonly rooms: RoomsRepository,
    private readonly events: DomainEvents,
  ) {}

  afterInit(): void {
    this.server.use((socket, next) => {
      this.admitSocket(socket).then(
        () => next(),
        (error: unknown) =>
          next(new Error(error instanceof ApiError ? error.code : 'internal_error')),
      );
    });
    this.server.on('broadcasts', (broadcasts) => this.emitLocally(broadcasts));
    this.server.on('domainEvent', (event) => this.events.dispatchLocally(event));
    this.events.connectRelay((event) => this.server.serverSideEmit('domainEvent', event));
    this.server.on('accessChanged', (userIds) => this.syncLocalUsers(userIds));
  }

  emitOnAllProcesses(broadcasts: Broadcast[]): void {
    this.emitLocally(broadcasts);
    this.server.serverSideEmit('broadcasts', broadcasts);
  }

  syncUsersOnAllProcesses(userIds: string[]): void {
    this.syncLocalUsers(userIds);
    this.server.serverSideEmit('accessChanged', userIds);
  }

  @Interval(ROOM_SYNC_INTERVAL_MS)
  async syncAllSockets(): Promise<void> {
    for (const sockets of chunk(this.listLocalSockets(), ROOM_SYNC_BATCH_SIZE))
      await this.syncRooms(sockets);
  }

  private async admitSocket(socket: SessionSocket): Promise<void> {
    socket.data = await this.access.authenticateToken(socket.handshake.auth.token);
    await this.syncRooms([socket]);
  }

  private listLocalSockets(): SessionSocket[] {
    return [...this.server.sockets.sockets.values()];
  }

  emitLocally(broadcasts: Broadcast[]): void {
    for (const { rooms, name, payload } of broadcasts) {
      // Socket.IO sends to every socket when the room list is empty.
      if (rooms.length > 0) this.server.local.to(rooms).emit(name, payload);
    }
  }

  private syncLocalUsers(userIds: string[]): void {
    const sockets = this.listLocalSockets().filter((socket) =>
      userIds.includes(socket.data.userId),
    );
    const rooms = userIds.map((userId): Room => `user:${userId}`);
    this.syncRooms(sockets).then(
      () => this.emitLocally([{ rooms, name: 'access:update', payload: { version: Date.now() } }]),
      (error: unknown) => this.logger.error(error),
    );
  }

  private async syncRooms(sockets: SessionSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    const roomsBySessionId = await this.rooms.findRoomsBySessionId(
      sockets.map((socket) => socket.data.id),
    );

    for (const socket of sockets) {
      const allowedRooms: string[] | undefined = roomsBySessionId.get(socket.data.id);
      if (!allowedRooms) {
        socket.disconnect(true);
        continue;
      }
      for (const room of socket.rooms) {
        if (room !== socket.id && !allowedRooms.includes(room)) await socket.leave(room);
      }
      await socket.join(allowedRooms);
    }
  }
}
