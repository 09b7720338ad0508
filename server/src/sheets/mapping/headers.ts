import { deburr, mapValues } from 'es-toolkit';

import type { ColumnName } from '../sheets.schemas.ts';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Normalised headers, best match first, in English, German, French, Spanish, Dutch and Swedish. */
export const HEADERS: Record<ColumnName, string[]> = mapValues(
  {
    name: 'playername fullname golfername participantname name player golfer participant competitor customer spieler joueur jugador speler spelare nom nombre naam namn playernames names players golfers participants member bookedby',
    firstName: 'firstname givenname forename first vorname prenom voornaam fornamn',
    lastName: 'lastname surname familyname last nachname apellido apellidos achternaam efternamn',
    email: 'email emailaddress mail emailadresse emailadres courriel correo epost',
    handicap:
      'handicapindex hcpindex hcpi whsindex whi hi index exacthandicap handicap hcp hcap hdcp whs',
    courseHandicap:
      'coursehandicap coursehcp coursehcap coursehdcp handicapcourse hcpcourse ch chcp',
    teeSet: 'teeset teename teecolour teecolor teebox tees tee abschlag',
    gender: 'gender sex mf geschlecht sexe sexo geslacht kon',
    team: 'teamname team teamid teamnumber teamno pair mannschaft equipe equipo lag',
    division: 'division div category class klasse categorie categoria klass flight',
    teeTime:
      'teetime starttime startingtime teeofftime teeoff time datetime startdatetime teedatetime startzeit zeit uhrzeit heure hora starttijd tijd starttid tid start bookingtime',
    startHole:
      'starthole startinghole starttee startingtee hole holenumber teenumber teeno startloch loch trou hoyo tee start abschlag side',
    date: 'playdate dateofplay teedate teetimedate startdate rounddate date day datum fecha reservationdate bookingdate',
    round: 'round roundnumber roundno runde',
    group: 'group groupid groupnumber groupno foursome foursomeid pairing gruppe partie',
    reference:
      'reservationid reservationnumber reservation bookingid bookingreference bookingref bookingnumber bookingno confirmationnumber confirmation reference ref',
    status: 'bookingstatus reservationstatus roundstatus roundstate status state',
    cancelled:
      'isroundcancelled isroundcanceled iscancelled iscanceled cancelled canceled cancelledat canceledat cancellationdate storniert annule',
    playerCount:
      'playercount numberofplayers noofplayers numplayers partysize groupsize size pax players golfers participants',
    holeCount: 'holecount numberofholes noofholes holes',
    cart: 'cart carts cartcount buggy buggies riding walkride transport',
    course: 'coursename course nines routing platz parcours',
  },
  (headers) => headers.split(' '),
);

const KNOWN_KEYS = new Set(Object.values(HEADERS).flat());
/** It includes an allowance, so it is neither an index nor a course handicap. */
const PLAYING_HANDICAP_PATTERN = /playing.*h.*p|h.*p.*playing/;
const ROUND_PATTERN = /^(?:r|rd|round|day)(\d)|(?:r|rd|round|day)(\d)$/;
const PERSON_PREFIX_PATTERN = /^(player|golfer|customer|member|p)/;

export interface Header {
  /** An entry of `HEADERS`, or the empty string. */
  key: string;
  /** 3 for "r3_teetime". */
  roundNumber?: number;
  /** 2 for "Player 2 HCP". */
  playerNumber?: number;
}

function findKnownKey(text: string): string | undefined {
  return [text, text.replace(PERSON_PREFIX_PATTERN, '')].find((key) => KNOWN_KEYS.has(key));
}

function matchHeader(text: string): Header | undefined {
  const key = findKnownKey(text);
  if (key) return { key };

  const round = ROUND_PATTERN.exec(text);
  const roundKey = round && findKnownKey(text.replace(ROUND_PATTERN, ''));
  if (roundKey) return { key: roundKey, roundNumber: Number(round[1] ?? round[2]) };

  const letter = /^(?:player|golfer)([a-f])$/.exec(text)?.[1];
  if (letter) return { key: 'player', playerNumber: 'abcdef'.indexOf(letter) + 1 };

  const playerKey = findKnownKey(text.replace(/[1-9]/, ''));
  return playerKey ? { key: playerKey, playerNumber: Number(/[1-9]/.exec(text)) } : undefined;
}

export function normalizeHeader(cell: string): string {
  return deburr(cell)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** "Rd1 Tee Time (local)" gives the key "teetime" and round 1. */
export function parseHeader(cell: string): Header {
  const text = normalizeHeader(cell);
  if (PLAYING_HANDICAP_PATTERN.test(text)) return { key: '' };
  return (
    matchHeader(text) ?? matchHeader(normalizeHeader(cell.replace(/[([].*/s, ''))) ?? { key: '' }
  );
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => parseHeader(cell).key).length;
}

/** The number of known column names in the row that is most like a header. */
export function countKnownColumns(rows: string[][]): number {
  return Math.max(0, ...rows.map(countKnownHeaders));
}
