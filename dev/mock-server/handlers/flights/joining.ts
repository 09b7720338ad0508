import type * as Api from '@/api/generated';

import { createErrorResponse, createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';
import { MOCK_EVENT_SUMMARY } from '../events/events';
import { createMockFlight, flightRecords } from './flights';

export function createMockFlightPreview(
  overrides: Partial<Api.FlightPreview> = {},
): Api.FlightPreview {
  return {
    type: 'flight',
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    teeSets: MOCK_COURSE.teeSets,
    plan: createMockFlight().plan,
    utcOffsetMinutes: 0,
    playerCount: 1,
    guests: [],
    ...overrides,
  };
}

/** An event code's preview for a golfer who is not on the start list. */
export function createMockEntryPreview(
  overrides: Partial<Api.EventEntryPreview> = {},
): Api.EventEntryPreview {
  return {
    type: 'event',
    event: { ...MOCK_EVENT_SUMMARY },
    courseCentre: MOCK_COURSE.centre,
    isOpenEntryEnabled: false,
    utcOffsetMinutes: 0,
    ownParticipantId: null,
    isOwnCardScored: false,
    isNameListed: false,
    flight: null,
    ...overrides,
  };
}

type EntryRequest = Api.FlightRequest | Api.JoinFlightRequest | Api.EventEntryRequest;

interface JoiningRecords {
  searchResults: Api.CourseSearchResult[];
  previewsByCode: Record<string, Api.CodePreview>;
  /** The bodies of the requests that create or join a flight. */
  requests: EntryRequest[];
}

export const joiningRecords = defineRecords<JoiningRecords>(() => ({
  searchResults: [{ ...MOCK_COURSE, lastPlayedAt: null, lastTeeSetId: null }],
  previewsByCode: {},
  requests: [],
}));

function enterFlight({ body }: { body: EntryRequest }): Api.Flight {
  joiningRecords.requests.push(body);
  flightRecords.isActive = true;
  return flightRecords.flight;
}

function setPlayers(players: Api.FlightPlayer[]): Api.Flight {
  const { flight } = flightRecords;
  flightRecords.flight = { ...flight, players, version: flight.version + 1 };
  return flightRecords.flight;
}

export const joiningHandlers = [
  createHandler<Api.SearchCoursesData, Api.SearchCoursesResponse>('get', '/courses', ({ query }) =>
    joiningRecords.searchResults.filter(({ name, town }) =>
      `${name} ${town}`.includes(query.get('search') ?? ''),
    ),
  ),
  createHandler<Api.LookUpCodeData, Api.LookUpCodeResponse>(
    'post',
    '/codes/lookup',
    ({ body }) =>
      joiningRecords.previewsByCode[body.code] ?? createErrorResponse(404, 'unknown_flight_code'),
  ),
  createHandler<Api.CreateFlightData, Api.CreateFlightResponse>('post', '/flights', enterFlight),
  createHandler<Api.JoinFlightData, Api.JoinFlightResponse>('post', '/flights/join', enterFlight),
  createHandler<Api.JoinEventData, Api.JoinEventResponse>('post', '/event-entries', enterFlight),
  createHandler<Api.AddGuestData, Api.AddGuestResponse>(
    'post',
    '/flights/{flightId}/guests',
    ({ body: { roundId, name, handicap = null, teeSetId = null } }) =>
      setPlayers([
        ...flightRecords.flight.players,
        {
          roundId,
          name,
          handicap,
          teeSetId,
          userId: null,
          playingHandicap: null,
          teeSetName: null,
        },
      ]),
  ),
  createHandler<Api.UpdateGuestData, Api.UpdateGuestResponse>(
    'put',
    '/flights/{flightId}/guests/{roundId}',
    ({ path, body: { name, handicap = null } }) =>
      setPlayers(
        flightRecords.flight.players.map((player) =>
          player.roundId === path.roundId ? { ...player, name, handicap } : player,
        ),
      ),
  ),
  createHandler<Api.RemoveGuestData, Api.RemoveGuestResponse>(
    'delete',
    '/flights/{flightId}/guests/{roundId}',
    ({ path }) =>
      setPlayers(flightRecords.flight.players.filter(({ roundId }) => roundId !== path.roundId)),
  ),
];
