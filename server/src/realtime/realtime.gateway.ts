import { Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import { chunk } from 'es-toolkit';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { AccessService } from '../access/access.service.ts';
import type { Session } from '../access/sessions.repository.ts';
import { type DomainEvent, DomainEvents } from '../domainEvents/domainEvents.ts';
import { ApiError } from '../errors/apiError.ts';
import { JobRunner } from '../jobs/jobRunner.ts';
import type { Room, SocketEvents } from './realtime.schemas.ts';
import { RoomsRepository } from './rooms.repository.ts';
import { ThrottledQueue } from './throttledQueue.ts';

/** Bounds how long a revocation can be missed while the relay between processes reconnects. */
const ROOM_SYNC_INTERVAL_MS = 30_000;
/** Requests and events are handled between batches. */
const ROOM_SYNC_BATCH_SIZE = 200;

/** Each relayed batch costs a query. */
const RELAY_INTERVAL_MS = 50;

export interface Broadcast<Name extends keyof SocketEvents = keyof SocketEvents> {
  rooms: Room[];
  name: Name;
  payload: SocketEvents[Name];
}

type RelayedMessage = { broadcasts: Broadcast[] } | { event: DomainEvent } | { userIds: string[] };

interface InterProcessEvents {
  messages: (messages: RelayedMessage[]) => void;
}

type SessionServer = Server<DefaultEventsMap, DefaultEventsMap, InterProcessEvents, Session>;
type SessionSocket = Socket<DefaultEventsMap, DefaultEventsMap, InterProcessEvents, Session>;

/** Authenticates sockets and decides their rooms. Features use `RealtimeService`. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnModuleDestroy {
  private readonly logger = new Logger(RealtimeGateway.name);

  private readonly relay = new ThrottledQueue<RelayedMessage>(RELAY_INTERVAL_MS, (messages) =>
    this.server.serverSideEmit('messages', messages),
  );

  @WebSocketServer()
  private readonly server!: SessionServer;

  constructor(
    private readonly access: AccessService,
    private readonly rooms: RoomsRepository,
    private readonly events: DomainEvents,
    private readonly jobs: JobRunner,
  ) {}

  afterInit(): void {
    this.server.use((socket, next) => {
      this.admitSocket(socket).then(
        () => next(),
        (error: unknown) =>
          next(new Error(error instanceof ApiError ? error.code : 'internal_error')),
      );
    });
    this.server.on('messages', (messages) => {
      for (const message of messages) this.receiveMessage(message);
    });
    this.events.connectRelay((event) => this.relay.addItem({ event }));
  }

  onModuleDestroy(): void {
    this.relay.flushItems();
  }

  emitOnAllProcesses(broadcasts: Broadcast[]): void {
    this.emitLocally(broadcasts);
    this.relay.addItem({ broadcasts });
  }

  syncUsersOnAllProcesses(userIds: string[]): void {
    this.syncLocalUsers(userIds);
    this.relay.addItem({ userIds });
  }

  @Interval(ROOM_SYNC_INTERVAL_MS)
  async syncAllSockets(): Promise<void> {
    const batches = chunk(this.listLocalSockets(), ROOM_SYNC_BATCH_SIZE);
    await this.jobs.processItems(batches, (sockets) => this.syncRooms(sockets));
  }

  private receiveMessage(message: RelayedMessage): void {
    if ('broadcasts' in message) this.emitLocally(message.broadcasts);
    else if ('event' in message) this.events.dispatchLocally(message.event);
    else this.syncLocalUsers(message.userIds);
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
      // Socket.IO encodes a payload that nobody receives, and sends to all for an empty room list.
      if (rooms.some((room) => this.server.sockets.adapter.rooms.has(room)))
        this.server.local.to(rooms).emit(name, payload);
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
      if (allowedRooms.some((room) => !socket.rooms.has(room))) await socket.join(allowedRooms);
    }
  }
}
