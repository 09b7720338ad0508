import { randomUUID } from 'node:crypto';

import type { SponsorFields } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';

import { LogosService } from '#server/sponsors/logos.service';
import { SponsorsService } from '#server/sponsors/sponsors.service';

interface DemoSponsor {
  name: string;
  colour: string;
  /** SVG path data in a square of 100 units. */
  symbolPath: string;
  holeNumbers: number[];
  isOnLeaderboard: boolean;
}

const CLUB_SPONSOR: DemoSponsor = {
  name: 'Oakridge',
  colour: '#4A2C6B',
  symbolPath: 'M4 84 36 22 54 56 66 38 96 84Z',
  holeNumbers: [1, 5, 14],
  isOnLeaderboard: true,
};

const EVENT_SPONSORS: DemoSponsor[] = [
  {
    name: 'Northbank',
    colour: '#1B3A6B',
    symbolPath: 'M50 6 88 28V72L50 94 12 72V28ZM50 28 33 68 50 58 67 68Z',
    holeNumbers: [1, 7, 18],
    isOnLeaderboard: true,
  },
  {
    name: 'Fenwater',
    colour: '#0B6478',
    symbolPath:
      'M50 6C68 30 82 44 82 62A32 32 0 0 1 18 62C18 44 32 30 50 6ZM30 62A20 20 0 0 0 50 82V74A12 12 0 0 1 38 62Z',
    holeNumbers: [3, 12],
    isOnLeaderboard: false,
  },
  {
    name: 'Pinehollow',
    colour: '#8A3B12',
    symbolPath: 'M50 6 76 44H64L88 78H57V94H43V78H12L36 44H24Z',
    holeNumbers: [9, 10],
    isOnLeaderboard: false,
  },
];

/** The upload trims the unused width. */
function createLogoSvg({ name, colour, symbolPath }: DemoSponsor): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="720" height="100" fill="${colour}">
    <path d="${symbolPath}" fill-rule="evenodd"/>
    <text x="108" y="73" font-family="sans-serif" font-size="64" font-weight="bold">${name.toUpperCase()}</text>
  </svg>`);
}

async function createSponsorFields(
  app: INestApplicationContext,
  sponsor: DemoSponsor,
): Promise<SponsorFields> {
  const { name, holeNumbers, isOnLeaderboard } = sponsor;
  const { id: logoId } = await app.get(LogosService).uploadLogo(createLogoSvg(sponsor));
  return { name, logoId, holeNumbers, isOnLeaderboard };
}

export async function seedClubSponsor(app: INestApplicationContext, clubId: string): Promise<void> {
  const fields = await createSponsorFields(app, CLUB_SPONSOR);
  await app.get(SponsorsService).saveClubSponsor(clubId, randomUUID(), fields);
}

export async function seedEventSponsors(
  app: INestApplicationContext,
  eventId: string,
): Promise<void> {
  for (const sponsor of EVENT_SPONSORS) {
    const fields = await createSponsorFields(app, sponsor);
    await app.get(SponsorsService).saveEventSponsor(eventId, randomUUID(), fields);
  }
}
