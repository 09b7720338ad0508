import { Injectable } from '@nestjs/common';
import { keyBy, pick, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';

import { FlightsService } from '../../flights/scheduling/flights.service.ts';
import { BookingEditsService, resolveBookingValues } from '../bookingEdits.service.ts';
import { BookingWritesRepository } from '../bookingWrites.repository.ts';
import { ABSENCES } from '../teeSheet.schemas.ts';
import { type SheetFlight, SheetLoader, type SheetScope } from '../sheetLoader.ts';
import { getStoredValues } from './describeChanges.ts';
import { LISTING_FIELDS, type PlannedChange } from './planChanges.ts';
import type { ImportUndo, ImportUndoResult } from './teeSheetImport.schemas.ts';

type PreviousGroup = ImportUndo['groups'][number];

function describeBooking(flight: SheetFlight): PreviousGroup['booking'] {
  const values = getStoredValues(flight);
  const { course, teeTime, players } = values;
  // A day that is past the retention period has no names to put back.
  if (players.length === 0) return undefined;
  return {
    ...values,
    ...pick(flight, LISTING_FIELDS),
    id: flight.id,
    courseId: course.id,
    localTime: DateTime.fromMillis(teeTime, { zone: course.timeZone }).toFormat('HH:mm'),
  };
}

/** The client holds what an import replaced, so the server stores no second copy of the names. */
@Injectable()
export class ImportUndoService {
  constructor(
    private readonly loader: SheetLoader,
    private readonly bookings: BookingEditsService,
    private readonly repository: BookingWritesRepository,
    private readonly flights: FlightsService,
  ) {}

  /** Call after `changes` were applied to `previousFlights`, in the same transaction. */
  async createUndo(
    scope: SheetScope,
    date: string,
    changes: PlannedChange[],
    previousFlights: SheetFlight[],
  ): Promise<ImportUndo> {
    const previousById = keyBy(previousFlights, ({ id }) => id);
    const changedIds = changes
      .filter(({ type }) => type !== 'kept' && type !== 'unchanged')
      .map(({ flightId }) => flightId);
    const flights = await this.loader.lockFlights(scope, changedIds);
    const groups = flights.map(({ id, state }): PreviousGroup => {
      const previous = previousById[id];
      const absence = previous ? previous.removalReason : 'removed';
      return {
        id,
        version: state.version,
        absence: ABSENCES.find((candidate) => candidate === absence) ?? null,
        booking: previous && describeBooking(previous),
      };
    });
    return { date, groups };
  }

  /** A group that was changed, joined or started after the import stays as it is. */
  undoImport(courseId: string, { date, groups }: ImportUndo): Promise<ImportUndoResult> {
    return this.loader.editSheet(courseId, async (scope) => {
      const groupsById = keyBy(groups, ({ id }) => id);
      const flights = await this.loader.lockFlights(scope, Object.keys(groupsById));
      const undoneGroups = flights.flatMap((stored) => {
        const group = groupsById[stored.id];
        const canUndo = stored.isBooking && group?.version === stored.state.version;
        return canUndo ? { ...group, stored } : [];
      });

      const writes = undoneGroups.flatMap(({ id: flightId, booking, stored }) => {
        if (!booking) return [];
        const values = resolveBookingValues(scope, date, booking, stored);
        return {
          ...pick(booking, LISTING_FIELDS),
          flightId,
          stored,
          values: { ...values, shotgunLabel: booking.shotgunLabel },
        };
      });
      await this.repository.clearListings(writes.map(({ flightId }) => flightId));
      await this.bookings.writeBookings(writes);
      for (const { absence } of uniqBy(undoneGroups, (group) => group.absence)) {
        const ids = undoneGroups.filter((group) => group.absence === absence).map(({ id }) => id);
        await (absence
          ? this.flights.removeFlights(ids, absence)
          : this.flights.restoreFlights(ids));
      }
      return { undoneCount: undoneGroups.length, keptCount: flights.length - undoneGroups.length };
    });
  }
}
