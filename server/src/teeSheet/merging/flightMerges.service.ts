import { Injectable } from '@nestjs/common';

import { FlightPlayersRepository } from '../../flights/state/flightPlayers.repository.ts';
import { FlightsService } from '../../flights/scheduling/flights.service.ts';
import { FlightSchedulingService } from '../../flights/scheduling/flightScheduling.service.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { hasStarted, type SheetFlight, SheetLoader } from '../sheetLoader.ts';
import type { MergeRequest, MergeResult } from '../teeSheet.schemas.ts';
import { FlightMergesRepository } from './flightMerges.repository.ts';
import { type MergeSide, planMerge } from './planMerge.ts';

/** Joins two flights that are one group on the course, and separates them again. */
@Injectable()
export class FlightMergesService {
  constructor(
    private readonly loader: SheetLoader,
    private readonly repository: FlightMergesRepository,
    private readonly players: FlightPlayersRepository,
    private readonly flights: FlightsService,
    private readonly scheduling: FlightSchedulingService,
  ) {}

  /** A repeated request returns the same result. */
  mergeFlights(courseId: string, { flightIds }: MergeRequest): Promise<MergeResult> {
    return this.loader.editSheet(courseId, async (scope) => {
      const [first, second] = await this.loader.lockExistingFlights(scope, flightIds);
      const merges = await this.repository.listMergesInto(flightIds);
      const existingMerge = merges.find(({ mergedFlightId }) => flightIds.includes(mergedFlightId));
      if (existingMerge) return existingMerge;

      const loadSide = async (flight: SheetFlight): Promise<MergeSide> => ({
        ...flight,
        rounds: await this.players.listRounds(flight.id),
        hasMerges: merges.some(({ keptFlightId }) => keptFlightId === flight.id),
      });
      const { kept, merged, movedRoundIds, teeTime, groupSize } = planMerge(
        await loadSide(requireFlight(first, courseId)),
        await loadSide(requireFlight(second, courseId)),
      );
      const merge = {
        keptFlightId: kept.id,
        mergedFlightId: merged.id,
        movedRoundIds,
        previousTeeTime: kept.state.plan.teeTime,
        previousGroupSize: kept.groupSize,
      };
      await this.repository.insertMerge(merge);
      await this.scheduling.updateSchedule(kept.state, kept.course, { teeTime, groupSize });
      await this.scheduling.moveRounds(movedRoundIds, merged.id, kept.id);
      await this.flights.removeFlights([merged.id], 'merged');
      return merge;
    });
  }

  /** Does nothing for a flight that is not merged. Scores stay on the cards that move back. */
  separateFlight(courseId: string, mergedFlightId: string): Promise<void> {
    return this.loader.editSheet(courseId, async (scope) => {
      const merge = await this.repository.findMerge(mergedFlightId);
      if (!merge) return;
      const { keptFlightId, movedRoundIds, previousTeeTime, previousGroupSize } = merge;
      const [flight] = await this.loader.lockExistingFlights(scope, [keptFlightId, mergedFlightId]);
      const kept = requireFlight(flight, keptFlightId);
      await this.scheduling.updateSchedule(kept.state, kept.course, {
        groupSize: previousGroupSize,
        ...(!hasStarted(kept) && { teeTime: previousTeeTime }),
      });
      await this.scheduling.moveRounds(movedRoundIds, keptFlightId, mergedFlightId);
      await this.flights.restoreFlights([mergedFlightId]);
      await this.repository.deleteMerge(mergedFlightId);
    });
  }
}
