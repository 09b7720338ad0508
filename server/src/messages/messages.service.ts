import { MS_PER_DAY, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { resolveClientTime } from './clientTime.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import { MessagesRepository, type NewMessage } from './messages.repository.ts';
import type { Message, ReplyRequest } from './messages.schemas.ts';

/** Bounds the thread, which is not paged. */
const MAX_REPLIES_PER_FLIGHT = 200;

/** A phone stores only the messages of its open round. */
const STORED_MESSAGE_AGE_MS = 2 * MS_PER_DAY;

@Injectable()
export class MessagesService {
  constructor(
    private readonly database: Database,
    private readonly repository: MessagesRepository,
    private readonly notifier: MessagesNotifier,
  ) {}

  listMessages(flightId: string): Promise<Message[]> {
    return this.repository.listMessages(flightId);
  }

  /** The messages from staff that no player of the flight has acknowledged. */
  listUnacknowledgedMessages(flightId: string): Promise<Message[]> {
    return this.repository.listUnacknowledgedMessages(flightId);
  }

  async getMessage(flightId: string, messageId: string): Promise<Message> {
    const message = await this.repository.findMessage(flightId, messageId);
    if (!message) throw new ApiError('not_found', `Flight ${flightId} has no message ${messageId}`);
    return message;
  }

  /** Stores and emits the messages whose id is new, and returns those. Needs a transaction. */
  async sendMessages(newMessages: NewMessage[]): Promise<Message[]> {
    // A request that authenticated just before its account was deleted must store no text.
    for (const userId of new Set(newMessages.map((message) => message.fromUserId))) {
      if (!(await this.repository.lockSender(userId)))
        throw new ApiError('unauthenticated', `The account of user ${userId} is deleted`);
    }
    const messages = await this.repository.insertMessages(newMessages);
    await this.notifier.emitMessages('message:new', messages);
    return messages;
  }

  /**
   * Returns the stored message when its id is known. Otherwise sends it and runs `onInserted` in
   * the same transaction, so that an error from `onInserted` cancels the message.
   */
  sendMessageOnce(
    newMessage: NewMessage & { id: string },
    onInserted: () => Promise<void>,
  ): Promise<Message> {
    return this.database.runInTransaction(async () => {
      const [insertedMessage] = await this.sendMessages([newMessage]);
      if (insertedMessage) {
        await onInserted();
        return insertedMessage;
      }
      const storedMessage = await this.repository.findMessage(newMessage.flightId, newMessage.id);
      if (!storedMessage)
        throw new ApiError('duplicate_id', `Message id ${newMessage.id} belongs to another flight`);
      return storedMessage;
    });
  }

  /** A reply also acknowledges the messages that it answers. */
  sendReply(
    flightId: string,
    fromUserId: string,
    { readMessageIds, ...request }: ReplyRequest,
  ): Promise<Message> {
    const sentAt = resolveClientTime(request.sentAt);
    return this.sendMessageOnce(
      { ...request, flightId, fromUserId, senderRole: 'golfer', sentAt },
      async () => {
        await this.checkReplyLimit(flightId);
        const messages = await this.repository.acknowledgeReadMessages(
          flightId,
          readMessageIds,
          sentAt,
        );
        await this.notifier.emitMessages('message:ack', messages);
      },
    );
  }

  async acknowledgeMessage(flightId: string, messageId: string, at?: Timestamp): Promise<Message> {
    const ackAt = resolveClientTime(at);
    const messages = await this.repository.acknowledgeMessage(flightId, messageId, ackAt);
    await this.notifier.emitMessages('message:ack', messages);
    return messages[0] ?? this.getMessage(flightId, messageId);
  }

  async acknowledgeBroadcast(flightId: string, broadcastId: string, at: Timestamp): Promise<void> {
    const messages = await this.repository.acknowledgeBroadcast(flightId, broadcastId, at);
    await this.notifier.emitMessages('message:ack', messages);
  }

  async markRepliesRead(flightId: string): Promise<void> {
    const messages = await this.repository.markRepliesRead(flightId, Date.now());
    await this.notifier.emitMessages('message:ack', messages);
  }

  /** Also sends the emptied messages to the phones that may have stored them. */
  async eraseUserMessages(userId: string): Promise<void> {
    const messages = await this.repository.eraseTexts(userId);
    const recentMessages = messages.filter(
      ({ sentAt }) => sentAt > Date.now() - STORED_MESSAGE_AGE_MS,
    );
    await this.notifier.emitMessages('message:ack', recentMessages);
  }

  private async checkReplyLimit(flightId: string): Promise<void> {
    const limit = MAX_REPLIES_PER_FLIGHT;
    if ((await this.repository.countReplies(flightId)) <= limit) return;
    throw new ApiError(
      'too_many_replies',
      `Flight ${flightId} has reached the limit of ${limit} replies`,
      { limit },
    );
  }
}
