import type { EventDetail, StartSheet, StartSheetFlight } from '@/api/generated';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';
import { usePrint } from '@/hooks/printing/usePrint';
import type { FlightsPrintJob, PrintedFlight } from '@/services/browser/types';
import { formatClockTime, formatHandicap, formatStartHole } from '@/utils';

import { describeEvent } from '../wording';

type PrintFlights = (layout: FlightsPrintJob['layout'], flights?: StartSheetFlight[]) => void;

/** Returns a function that prints `flights` (by default all), with active participants only. */
export function usePrintFlights(event: EventDetail, sheet: StartSheet): PrintFlights {
  const printJob = usePrint();
  const createJoinUrl = useJoinUrl();

  function toPrintedFlight(flight: StartSheetFlight): PrintedFlight {
    return {
      id: flight.id,
      teeTime: formatClockTime(flight.teeTime, flight.utcOffsetMinutes),
      startHole: formatStartHole(flight, event),
      code: flight.code,
      joinUrl: createJoinUrl(flight.code),
      players: flight.participants
        .filter(({ status }) => status === 'active')
        .map(({ id, name, playingHandicap, teeSetName }) => ({
          id,
          name,
          playingHandicap: playingHandicap === null ? '' : formatHandicap(playingHandicap),
          teeSetName: teeSetName ?? '',
        })),
    };
  }

  return (layout, flights = sheet.flights) =>
    printJob({
      layout,
      title: event.name,
      subtitle: describeEvent(event),
      flights: flights.map(toPrintedFlight).filter(({ players }) => players.length > 0),
    });
}
