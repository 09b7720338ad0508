import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';

import { requireNoProblems } from '../../sheets/players/readPlayers.ts';
import { SheetReader } from '../../sheets/sheetReader.ts';
import type { FileOptions, SheetFile } from '../../sheets/sheets.schemas.ts';
import { StartDelaysRepository } from '../../startDelays/startDelays.repository.ts';
import { type EventContext, EventEditor } from '../eventEditor.ts';
import { EventFlightsRepository } from '../flights/eventFlights.repository.ts';
import { EventFlightsService } from '../flights/eventFlights.service.ts';
import { getSlotKey } from '../flights/startSlots.ts';
import { ParticipantsService } from '../participants/participants.service.ts';
import type { PlannedFlight } from './planFlights.ts';
import { type ImportPlan, planImport, toPreview } from './planImport.ts';
import type { StartListPreview, StartListRequest } from './startList.schemas.ts';

@Injectable()
export class StartListService {
  constructor(
    private readonly sheets: SheetReader,
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsService,
    private readonly flights: EventFlightsService,
    private readonly flightsRepository: EventFlightsRepository,
    private readonly delays: StartDelaysRepository,
  ) {}

  readFile(content: Buffer, options: FileOptions): Promise<SheetFile> {
    return this.sheets.readFile(content, options);
  }

  async previewImport(eventId: string, request: StartListRequest): Promise<StartListPreview> {
    return toPreview(await this.createPlan(await this.editor.readContext(eventId), request));
  }

  importStartList(eventId: string, request: StartListRequest): Promise<StartListPreview> {
    return this.editor.editEvent(eventId, async (context) => {
      await this.flights.lockAllFlights(eventId);
      const plan = await this.createPlan(context, request);
      requireNoProblems(plan);

      const changedPlayers = plan.sheetPlayers
        .filter((sheetPlayer) => sheetPlayer.change !== 'unchanged')
        .map((sheetPlayer) => ({
          ...sheetPlayer,
          id: sheetPlayer.participant?.id ?? randomUUID(),
        }));
      await this.participants.deleteParticipants(context, plan.removedParticipants);
      await this.participants.upsertParticipants(context, changedPlayers);
      for (const { flightId, slot, isRescheduled } of plan.flights)
        if (flightId && isRescheduled) await this.flights.saveFlight(context, flightId, slot);
      await this.flights.assignToSlots(
        context,
        changedPlayers.flatMap(({ id, newFlight }) =>
          newFlight
            ? { participantId: id, slot: newFlight.slot, flightId: newFlight.flightId }
            : [],
        ),
      );
      await this.delayNewFlights(eventId, plan.flights);
      return toPreview(plan);
    });
  }

  private async createPlan(context: EventContext, request: StartListRequest): Promise<ImportPlan> {
    const participants = await this.participants.listParticipants(context.event.id);
    const flights = await this.flightsRepository.listFlights(context.event.id);
    const delayMinutesByFlightId = await this.delays.getDelayMinutes(flights.map(({ id }) => id));
    return planImport(request, { ...context, participants, flights, delayMinutesByFlightId });
  }

  /** Their tee times already include the delays. This lets a shortened delay move them too. */
  private async delayNewFlights(eventId: string, plannedFlights: PlannedFlight[]): Promise<void> {
    const flightsBySlotKey = keyBy(await this.flightsRepository.listFlights(eventId), getSlotKey);
    await this.delays.shareDelays(
      plannedFlights.flatMap(({ flightId, slot, neighbourId }) => {
        const flight = flightsBySlotKey[getSlotKey(slot)];
        return !flightId && flight && neighbourId ? { flightId: flight.id, neighbourId } : [];
      }),
    );
  }
}
