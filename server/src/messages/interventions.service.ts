import { Injectable } from '@nestjs/common';

import { type ResourceRole, STAFF_ROLES } from '../access/accessRules.ts';
import { ApiError } from '../errors/apiError.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { InterventionsRepository } from './interventions.repository.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import type { Intervention, Message, MessageRequest } from './messages.schemas.ts';
import { MessagesService } from './messages.service.ts';

export interface StaffAction {
  /** Chosen by the client. */
  id: string;
  flightId: string;
  staffId: string;
  marshalId?: string;
}

function isStaff(roles: ResourceRole[]): boolean {
  return STAFF_ROLES.some((role) => roles.includes(role));
}

@Injectable()
export class InterventionsService {
  constructor(
    private readonly repository: InterventionsRepository,
    private readonly messages: MessagesService,
    private readonly notifier: MessagesNotifier,
  ) {}

  async listInterventions(flightId: string, roles: ResourceRole[]): Promise<Intervention[]> {
    const interventions = await this.repository.listInterventions(flightId);
    return isStaff(roles)
      ? interventions
      : interventions.map((entry) => ({ ...entry, note: null }));
  }

  sendMessage(
    action: StaffAction,
    roles: ResourceRole[],
    content: Omit<MessageRequest, 'id'>,
  ): Promise<Message> {
    const { id, flightId, staffId } = action;
    const senderRole = isStaff(roles) ? 'marshal' : 'organiser';
    return this.messages.sendMessageOnce(
      { ...content, id, flightId, fromUserId: staffId, senderRole, sentAt: Date.now() },
      () => this.recordIntervention(action, 'message'),
    );
  }

  async dispatchMarshal(action: StaffAction): Promise<Intervention> {
    const { flightId, marshalId } = action;
    if (marshalId && !(await this.repository.isFlightStaff(flightId, marshalId)))
      throw createFieldError('marshalId', marshalId, 'Expected a marshal or admin of the club');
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
