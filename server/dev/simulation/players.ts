import type { ScoreChanges } from '@fairpace/domain';
import { randomNormal } from 'd3-random';
import { clamp, round } from 'es-toolkit';

import { drawItem, type RandomSource } from './random.ts';

const GIVEN_NAMES = `
  Aisha Anders Ari Beatriz Bruno Callum Carys Chris Dev Duncan Elena Emeka Ewa Finn Freya Gareth
  Greta Hana Hugo Imogen Ivan Jonas Jordan Kenji Lars Lee Lucía Maeve Marco Mei Nadia Niall Noor
  Oscar Pat Petra Rhys Rosa Sam Siobhán Theo Una Viktor Will Yusuf Zoë
`
  .trim()
  .split(/\s+/);

const FAMILY_NAMES = `
  Abbott Ashdown Bianchi Brennan Calloway Costa Dalgaard Drummond Ellery Eriksen Farrow Fontaine
  Gallagher Garland Haddad Holloway Iwata Jansen Kerrigan Kowalski Lindqvist Lockhart Marsh Mensah
  Müller Naidoo Novak Okafor Ortega Park Pemberton Quinlan Redfern Reyes Rowntree Sandhu Sinclair
  Stone Tanaka Thackeray Underhill Vale Varga Wainwright Whitlock Yates Zeller
`
  .trim()
  .split(/\s+/);

const MIN_HANDICAP = 4;
const HANDICAP_RANGE = 24;
const STROKE_DEVIATION = 0.9;

/** Each value is equally likely. */
const PUTT_COUNTS = [1, 2, 2, 2, 2, 3];
const TEE_SHOT_RESULTS = ['hit', 'hit', 'hit', 'left', 'right', 'right'] as const;

export interface SimulatedPlayer {
  name: string;
  handicap: number;
}

export function drawPlayer(random: RandomSource): SimulatedPlayer {
  return {
    name: `${drawItem(GIVEN_NAMES, random)} ${drawItem(FAMILY_NAMES, random)}`,
    handicap: round(MIN_HANDICAP + random() * HANDICAP_RANGE, 1),
  };
}

export function drawScore(par: number, handicap: number, random: RandomSource): ScoreChanges {
  const strokesOverPar = randomNormal.source(random)(handicap / 18, STROKE_DEVIATION)();
  const strokes = par + clamp(Math.round(strokesOverPar), -1, 4);
  return {
    strokes,
    putts: Math.min(drawItem(PUTT_COUNTS, random), strokes - (par - 2)),
    fairway: par === 3 ? 'na' : drawItem(TEE_SHOT_RESULTS, random),
  };
}
