import type { EventDetail, StartSheet, StartSheetFlight } from '@/api/generated';
import { useToast } from '@/components/common';
import { useJoinUrl } from '@/hooks/useJoinUrl';
import { useServices } from '@/hooks/useServices';
import type { PrintedFlight, PrintJob } from '@/services/browser/types';
import { formatHandicap, formatClockTime } from '@/utils';

import { describeEvent, formatStartHole } from '../wording';

type PrintFlights = (layout: PrintJob['layout'], flights?: StartSheetFlight[]) => void;

/** Returns a function that prints `flights` (by default all), with active participants only. */
export function usePrintFlights(event: EventDetail, sheet: StartSheet): PrintFlights {
  const { browser } = useServices();
  const showToast = useToast();
  const createJoinUrl = useJoinUrl();

  function toPrintedFlight(flight: StartSheetFlight): PrintedFlight {
    return {
      id: flight.id,
      teeTime: formatClockTime(flight.teeTime, sheet.utcOffsetMinutes),
      startHole: formatStartHole(flight),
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

  return (layout, flights = sheet.flights) => {
    if (!browser) return showToast('To print, open Fairpace on a computer.', { icon: 'laptop' });
    browser
      .printDocument({
        layout,
        title: event.name,
        subtitle: describeEvent(event),
        flights: flights.map(toPrintedFlight),
      })
      .catch(() =>
        showToast('The pages could not be prepared. Reload and try again.', { isError: true }),
      );
  };
}
