import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, flights, messages, users } from '../database/schema/index.ts';
import type { Message, SkipAnswerRequest } from './messages.schemas.ts';
import { IS_UNREAD_REPLY } from '../database/unreadReplies.sql.ts';
import { IS_LAPSED, IS_UNACKNOWLEDGED } from './messages.sql.ts';

export type NewMessage = typeof messages.$inferInsert;

export interface FlightAudience {
  flightId: string;
  clubId: string;
  eventId: string | null;
}

const IS_GOLFER_SENDER = and(eq(users.id, messages.fromUserId), eq(messages.senderRole, 'golfer'));

/** Socket payloads pass no serializer, so the sender's user id is never selected. */
const MESSAGE_FIELDS = {
  id: messages.id,
  flightId: messages.flightId,
  broadcastId: messages.broadcastId,
  senderRole: messages.senderRole,
  senderName: sql<
    string | null
  >`(select ${users.displayName} from ${users} where ${IS_GOLFER_SENDER})`,
  body: messages.body,
  template: messages.template,
  skipHoleNumber: messages.skipHoleNumber,
  skipAnswer: sql<
    Message['skipAnswer']
  >`case when ${IS_LAPSED} then 'lapsed' else ${messages.skipAnswer} end`,
  sentAt: messages.sentAt,
  ackAt: messages.ackAt,
};

/** The first acknowledgement counts, and it never precedes the message. */
function buildAckAt(at: Timestamp): SQL {
  return sql`coalesce(${messages.ackAt}, greatest(${messages.sentAt}, ${sql.param(at, messages.ackAt)}))`;
}

@Injectable()
export class MessagesRepository {
  constructor(private readonly database: Database) {}

  /** Returns false for a deleted account. A deletion then waits until the transaction ends. */
  async lockSender(userId: string): Promise<boolean> {
    const rows = await this.database.client
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .for('share');
    return rows.length > 0;
  }

  /** Returns only the messages whose id was new. */
  async insertMessages(newMessages: NewMessage[]): Promise<Message[]> {
    if (newMessages.length === 0) return [];
    return this.database.client
      .insert(messages)
      .values(newMessages)
      .onConflictDoNothing()
      .returning(MESSAGE_FIELDS);
  }

  async findMessage(flightId: string, messageId: string): Promise<Message | undefined> {
    const [message] = await this.selectMessages(flightId, eq(messages.id, messageId));
    return message;
  }

  listMessages(flightId: string): Promise<Message[]> {
    return this.selectMessages(flightId);
  }

  listUnacknowledgedMessages(flightId: string): Promise<Message[]> {
    return this.selectMessages(flightId, IS_UNACKNOWLEDGED);
  }

  countReplies(flightId: string): Promise<number> {
    return this.database.client.$count(
      messages,
      and(eq(messages.flightId, flightId), eq(messages.senderRole, 'golfer')),
    );
  }

  acknowledgeMessage(flightId: string, messageId: string, at: Timestamp): Promise<Message[]> {
    return this.updateAckAt(flightId, and(eq(messages.id, messageId), IS_UNACKNOWLEDGED), at);
  }

  acknowledgeBroadcast(flightId: string, broadcastId: string, at: Timestamp): Promise<Message[]> {
    const condition = and(eq(messages.broadcastId, broadcastId), IS_UNACKNOWLEDGED);
    return this.updateAckAt(flightId, condition, at);
  }

  /** Acknowledges `messageIds`, or without them every message up to `at`. */
  acknowledgeReadMessages(
    flightId: string,
    messageIds: string[] | undefined,
    at: Timestamp,
  ): Promise<Message[]> {
    const isRead = messageIds ? inArray(messages.id, messageIds) : lte(messages.sentAt, at);
    return this.updateAckAt(flightId, and(isRead, IS_UNACKNOWLEDGED), at);
  }

  markRepliesRead(flightId: string, at: Timestamp): Promise<Message[]> {
    return this.updateAckAt(flightId, IS_UNREAD_REPLY, at);
  }

  /** Returns undefined when the request already has an answer. */
  async answerSkipRequest(
    messageId: string,
    { answer, at }: Required<SkipAnswerRequest>,
  ): Promise<Message | undefined> {
    const [message] = await this.database.client
      .update(messages)
      .set({ skipAnswer: answer, ackAt: buildAckAt(at) })
      .where(and(eq(messages.id, messageId), isNull(messages.skipAnswer)))
      .returning(MESSAGE_FIELDS);
    return message;
  }

  eraseTexts(userId: string): Promise<Message[]> {
    return this.database.client
      .update(messages)
      .set({ body: null, template: null })
      .where(eq(messages.fromUserId, userId))
      .returning(MESSAGE_FIELDS);
  }

  listAudiences(flightIds: string[]): Promise<FlightAudience[]> {
    return this.database.client
      .select({ flightId: flights.id, clubId: courses.clubId, eventId: flights.eventId })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(inArray(flights.id, flightIds));
  }

  private selectMessages(flightId: string, condition?: SQL): Promise<Message[]> {
    return this.database.client
      .select(MESSAGE_FIELDS)
      .from(messages)
      .where(and(eq(messages.flightId, flightId), condition))
      .orderBy(messages.sentAt, messages.id);
  }

  /** Returns the messages that changed. */
  private updateAckAt(
    flightId: string,
    condition: SQL | undefined,
    at: Timestamp,
  ): Promise<Message[]> {
    return this.database.client
      .update(messages)
      .set({ ackAt: buildAckAt(at) })
      .where(and(eq(messages.flightId, flightId), condition))
      .returning(MESSAGE_FIELDS);
  }
}
