import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

import { getLocalDate } from '#server/courses/localTime';

import type { OperationInput } from './operations.ts';
import type { Scenario } from './scenario.ts';
import { createStep, type Step } from './step.ts';

const LOGO =
  '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100"><circle cx="50" cy="50" r="40"/></svg>';

const START_LIST = {
  rows: [['Name'], ['Ann Lee'], ['Ben Okafor']].map((cells, index) => ({
    rowNumber: index + 1,
    cells,
  })),
  skippedRowNumbers: [],
  removedParticipantIds: [],
};

const DRAW = {
  startType: 'one_tee',
  order: 'name',
  firstLocalTime: '08:00',
  intervalMinutes: 10,
  flightSize: 4,
};

function createSettings({ course }: Scenario): object {
  return {
    name: 'Spring Medal',
    date: getLocalDate(Date.now(), course.timeZone),
    format: 'stroke',
    rankingBasis: 'net',
    teeSetId: course.teeSets[0]?.id,
    handicapAllowancePercent: 95,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: true,
    contests: [{ holeNumber: 1, type: 'longest_drive' }],
  };
}

function createEventStep(getEventId: (scenario: Scenario) => string | undefined): Step {
  return createStep('createEvent', 'organiser', (scenario) => ({
    body: {
      ...createSettings(scenario),
      id: getEventId(scenario),
      courseId: scenario.course.id,
    },
  }));
}

function createFlightBody({ course }: Scenario): object {
  return {
    localTime: DateTime.now().setZone(course.timeZone).toFormat('HH:mm'),
    startHole: 1,
    shotgunLetter: null,
  };
}

/** Registers `actor` for the event, in a flight of their own that tees off now. */
function createEntrySteps(
  actor: 'player' | 'otherPlayer',
  participantIdName: string,
  flightIdName: string,
): Step[] {
  return [
    createStep('saveParticipant', 'organiser', ({ actors, values }) => ({
      path: { participantId: values[participantIdName] },
      body: {
        name: actors[actor].displayName,
        email: actors[actor].email,
        handicap: 12,
        teeSetId: null,
      },
    })),
    createStep('saveEventFlight', 'organiser', (scenario) => ({
      path: { flightId: scenario.values[flightIdName] },
      body: createFlightBody(scenario),
    })),
    createStep('assignParticipants', 'organiser', ({ values }) => ({
      body: {
        assignments: [{ participantId: values[participantIdName], flightId: values[flightIdName] }],
      },
    })),
  ];
}

function createSponsorBody({ values }: Scenario): object {
  return { name: 'Northbank', logoId: values.logoId, holeNumbers: [1], isOnLeaderboard: true };
}

function selectDraftEvent({ values }: Scenario): OperationInput {
  return { path: { eventId: values.draftEventId, flightId: values.draftFlightId } };
}

function createStartListInput(scenario: Scenario): OperationInput {
  const mapping: unknown = JSON.parse(scenario.values.startListMapping ?? 'null');
  return { ...selectDraftEvent(scenario), body: { ...START_LIST, mapping } };
}

export const EVENT_PREPARATION_STEPS = [
  createEventStep(() => randomUUID()),
  createEventStep(({ values }) => values.draftEventId),
  createStep(
    'readStartListFile',
    'organiser',
    (scenario) => ({
      ...selectDraftEvent(scenario),
      file: START_LIST.rows.map(({ cells }) => cells.join()).join('\n'),
    }),
    { startListMapping: 'mapping' },
  ),
  createStep('previewStartList', 'organiser', createStartListInput),
  createStep('importStartList', 'organiser', createStartListInput),
  createStep('drawEventFlights', 'organiser', (scenario) => ({
    ...selectDraftEvent(scenario),
    body: DRAW,
  })),
  createStep('saveEventFlight', 'organiser', (scenario) => ({
    ...selectDraftEvent(scenario),
    body: createFlightBody(scenario),
  })),
  createStep('deleteEventFlight', 'organiser', selectDraftEvent),
  createStep('deleteEvent', 'organiser', selectDraftEvent),

  createEventStep(({ values }) => values.eventId),
  createStep('updateEvent', 'organiser', (scenario) => ({ body: createSettings(scenario) })),
  ...createEntrySteps('player', 'participantId', 'flightId'),
  ...createEntrySteps('otherPlayer', 'otherParticipantId', 'otherFlightId'),
  createStep('setEventStatus', 'organiser', () => ({ body: { status: 'live' } })),
  createStep('listEvents', 'organiser', ({ course }) => ({
    query: { clubId: course.clubId, order: 'status', limit: 30 },
  })),
  createStep('getEvent', 'organiser', undefined, { eventCode: 'code' }),
  createStep('joinEvent', 'player', ({ values }) => ({ body: { code: values.eventCode } })),
  createStep('joinEvent', 'otherPlayer', ({ values }) => ({ body: { code: values.eventCode } })),
  createStep('lookUpCode', 'otherPlayer', ({ values }) => ({
    body: { code: values.eventCode },
  })),
  createStep('listParticipants', 'organiser'),
  createStep('getStartSheet', 'organiser'),
  createStep('setEventHoleClosure', 'organiser', () => ({
    body: { holeNumber: 9, isClosed: false },
  })),

  createStep('uploadSponsorLogo', 'admin', () => ({ file: LOGO }), { logoId: 'id' }),
  createStep('getSponsorLogo', 'player'),
  createStep('saveClubSponsor', 'admin', (scenario) => ({ body: createSponsorBody(scenario) })),
  createStep('saveEventSponsor', 'organiser', (scenario) => ({
    path: { sponsorId: scenario.values.eventSponsorId },
    body: createSponsorBody(scenario),
  })),
  createStep('listClubSponsors', 'admin'),
  createStep('listEventSponsors', 'organiser'),
  createStep('listFlightSponsors', 'player'),
  createStep('deleteClubSponsor', 'admin'),
  createStep('deleteEventSponsor', 'organiser', ({ values }) => ({
    path: { sponsorId: values.eventSponsorId },
  })),
];

function selectOtherParticipant({ values }: Scenario): OperationInput {
  return { path: { participantId: values.otherParticipantId } };
}

export const EVENT_RESULT_STEPS = [
  createStep('getLeaderboard', 'organiser'),
  createStep('getEventLiveFlights', 'organiser'),
  createStep('getEventRanking', 'otherPlayer', () => ({ query: { scope: 'all' } })),
  createStep('listPrizes', 'organiser', () => ({
    query: { overallCount: 3, divisionCount: 3, otherBasisCount: 1, limit: 'one_per_player' },
  })),
  createStep('setContestWinner', 'organiser', ({ values }) => ({
    path: { holeNumber: 1 },
    body: { participantId: values.participantId },
  })),
  createStep('listContests', 'organiser'),
  createStep('duplicateEvent', 'organiser', (scenario) => ({
    body: {
      name: 'Summer Medal',
      date: getLocalDate(Date.now(), scenario.course.timeZone),
      id: randomUUID(),
      includesParticipants: true,
    },
  })),
  // Every allowed caller repeats an operation's first step, which replaces that link.
  createStep('createClubhouseLink', 'organiser'),
  createStep('createClubhouseLink', 'organiser', undefined, { clubhouseUrl: 'url' }),
  createStep('getClubhouseLeaderboard', 'organiser', ({ values }) => ({
    body: { token: values.clubhouseUrl?.split('#token=')[1] },
  })),
  createStep('revokeClubhouseLink', 'organiser'),
  createStep('sendEventBroadcast', 'organiser', () => ({
    body: { id: randomUUID(), body: 'Prizes at five' },
  })),
  createStep('delayEventFlights', 'organiser', () => ({ body: { id: randomUUID(), minutes: 5 } })),
  createStep('setParticipantStatus', 'organiser', (scenario) => ({
    ...selectOtherParticipant(scenario),
    body: { status: 'withdrawn' },
  })),
  createStep('releaseParticipant', 'organiser', selectOtherParticipant),
  // The round is not the other participant's, as in a repeated request, so later steps keep their ids.
  createStep('swapCards', 'organiser', ({ values }) => ({
    body: {
      participantId: values.otherParticipantId,
      roundId: values.roundId,
      movesAccounts: false,
    },
  })),
  createStep('mergeParticipant', 'organiser', (scenario) => ({
    ...selectOtherParticipant(scenario),
    body: { participantId: scenario.values.participantId },
  })),
  createStep('removeParticipant', 'organiser', selectOtherParticipant),
  createStep('listIncompleteCards', 'organiser'),
  createStep('setEventStatus', 'organiser', () => ({
    body: { status: 'closed', acceptIncompleteCards: true },
  })),
  createStep('saveScore', 'player', ({ values }) => ({
    path: { holeNumber: 5 },
    body: { strokes: 4, editedAt: Number(values.startTime) },
  })),
  createStep('listLateScores', 'organiser', undefined, { lateEditId: '0.editIds.0' }),
  createStep('resolveLateScores', 'organiser', ({ values }) => ({
    body: { editIds: [values.lateEditId], status: 'applied' },
  })),
  createStep('exportEventResults', 'organiser'),
];
