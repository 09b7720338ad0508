import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { ApiError } from '../../errors/apiError.ts';
import { WorkerPool } from '../../workers/workerPool.ts';
import { type EventContext, EventEditor } from '../eventEditor.ts';
import { EventFlightsRepository } from '../flights/eventFlights.repository.ts';
import { EventFlightsService } from '../flights/eventFlights.service.ts';
import { ParticipantsService } from '../participants/participants.service.ts';
import { type ImportPlan, planImport } from './planImport.ts';
import type {
  FileOptions,
  StartListFile,
  StartListPreview,
  StartListRequest,
} from './startList.schemas.ts';

function requireNoProblems({ canImport, problems, entries }: ImportPlan): void {
  if (canImport) return;
  const entry = entries.find((candidate) => candidate.problems.length > 0);
  const firstProblem = problems[0] ?? `row ${entry?.rowNumber}: ${entry?.problems[0]?.message}`;
  throw new ApiError(
    'start_list_has_problems',
    `No rows were imported. First problem: ${firstProblem}`,
  );
}

@Injectable()
export class StartListService {
  constructor(
    private readonly workers: WorkerPool,
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsService,
    private readonly flights: EventFlightsService,
    private readonly flightsRepository: EventFlightsRepository,
  ) {}

  readFile(content: Buffer, options: FileOptions): Promise<StartListFile> {
    return this.workers.parseFile('events/startList/readStartListFile', content, options);
  }

  async previewImport(eventId: string, request: StartListRequest): Promise<StartListPreview> {
    return this.createPlan(await this.editor.readContext(eventId), request);
  }

  importStartList(eventId: string, request: StartListRequest): Promise<StartListPreview> {
    return this.editor.editEvent(eventId, async (context) => {
      await this.flights.lockAllFlights(eventId);
      const plan = await this.createPlan(context, request);
      requireNoProblems(plan);

      const changedEntries = plan.entries
        .filter((entry) => entry.change !== 'unchanged')
        .map((entry) => ({ ...entry, id: entry.participant?.id ?? randomUUID() }));
      await this.participants.deleteParticipants(context, plan.removedParticipants);
      await this.participants.upsertParticipants(context, changedEntries);
      await this.flights.assignToSlots(
        context,
        changedEntries.flatMap(({ id, newSlot }) =>
          newSlot ? { participantId: id, slot: newSlot } : [],
        ),
      );
      return plan;
    });
  }

  private async createPlan(context: EventContext, request: StartListRequest): Promise<ImportPlan> {
    const participants = await this.participants.listParticipants(context.event.id);
    const flights = await this.flightsRepository.listFlights(context.event.id);
    return planImport(request, { ...context, participants, flights });
  }
}
