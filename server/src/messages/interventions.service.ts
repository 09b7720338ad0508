import { Injectable } from '@nestjs/common';

import { type ResourceRole, STAFF_ROLES } from '../access/accessRules.ts';
import { ApiError } from '../errors/apiError.ts';
import { InterventionsRepository } from './interventions.repository.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import type { Intervention, Message, MessageRequest } from './messages.schemas.ts';
import { MessagesService } from './messages.service.ts';

export interface StaffAction {
  /** Chosen by the client. */
  id: string;
  flightId: string;
  staffId: string;
}

@Injectable()
export class InterventionsService {
  constructor(
    private readonly repository: InterventionsRepository,
    private readonly messages: MessagesService,
    private readonly notifier: MessagesNotifier,
  ) {}

  listInterventions(flightId: string): Promise<Intervention[]> {
    return this.repository.listInterventions(flightId);
  }

  sendMessage(
    action: StaffAction,
    roles: ResourceRole[],
    content: Omit<MessageRequest, 'id'>,
  ): Promise<Message> {
    const { id, flightId, staffId } = action;
    const senderRole = STAFF_ROLES.some((role) => roles.includes(role)) ? 'marshal' : 'organiser';
    return this.messages.sendMessageOnce(
      { ...content, id, flightId, fromUserId: staffId, senderRole, sentAt: Date.now() },
      () => this.recordIntervention(action, 'message'),
    );
  }

  async dispatchMarshal(action: StaffAction): Promise<Intervention> {
    await this.recordIntervention(action, 'dispatched');
    const interventions = await this.repository.listInterventions(action.flightId);
    const intervention = interventions.find(
      ({ id, type }) => id === action.id && type === 'dispatched',
    );
    if (!intervention)
      throw new ApiError('duplicate_id', `Id ${action.id} belongs to another intervention`);
    return intervention;
  }

  async recordIntervention(action: StaffAction, type: Intervention['type']): Promise<void> {
    const isNew = await this.repository.insertIntervention({ ...action, type, at: Date.now() });
    if (isNew) await this.notifier.emitIntervention(action.flightId);
  }
}
