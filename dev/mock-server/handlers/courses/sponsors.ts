import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from './courses';

const LOGO_ID = 'a'.repeat(64);

const MOCK_LOGO: Api.SponsorLogo = {
  id: LOGO_ID,
  path: `/sponsor-logos/${LOGO_ID}`,
  width: 720,
  height: 120,
  tone: 'light',
  isOpaque: false,
};

export function createMockSponsor(overrides: Partial<Api.Sponsor> = {}): Api.Sponsor {
  return {
    id: 'sponsor-1',
    name: 'Northbank',
    logo: MOCK_LOGO,
    holeIds: ['hole-1'],
    holeNumbers: [1],
    isOnLeaderboard: true,
    ...overrides,
  };
}

type SponsorScope = 'club' | 'event' | 'flight';

export const sponsorRecords = defineRecords<Record<SponsorScope, Api.Sponsor[]>>(() => ({
  club: [],
  event: [],
  flight: [],
}));

function deleteSponsor(scope: SponsorScope, sponsorId: string): void {
  sponsorRecords[scope] = sponsorRecords[scope].filter(({ id }) => id !== sponsorId);
}

function saveSponsor(
  scope: SponsorScope,
  id: string,
  { name, holeIds = [], isOnLeaderboard }: Api.SponsorRequest,
): Api.Sponsor {
  const holeNumbers = holeIds.map((holeId) => MOCK_COURSE.holeIds.indexOf(holeId) + 1);
  const sponsor = createMockSponsor({ id, name, holeIds, holeNumbers, isOnLeaderboard });
  deleteSponsor(scope, id);
  sponsorRecords[scope].push(sponsor);
  return sponsor;
}

export const sponsorHandlers = [
  createHandler<Api.UploadSponsorLogoData, Api.UploadSponsorLogoResponse>(
    'post',
    '/clubs/{clubId}/sponsor-logos',
    () => MOCK_LOGO,
  ),
  createHandler<Api.GetSponsorLogoData, void>(
    'get',
    '/sponsor-logos/{logoId}',
    () => new Response(null, { headers: { 'content-type': 'image/png' } }),
  ),
  createHandler<Api.ListClubSponsorsData, Api.ListClubSponsorsResponse>(
    'get',
    '/clubs/{clubId}/sponsors',
    () => sponsorRecords.club,
  ),
  createHandler<Api.SaveClubSponsorData, Api.SaveClubSponsorResponse>(
    'put',
    '/clubs/{clubId}/sponsors/{sponsorId}',
    ({ path, body }) => saveSponsor('club', path.sponsorId, body),
  ),
  createHandler<Api.DeleteClubSponsorData, void>(
    'delete',
    '/clubs/{clubId}/sponsors/{sponsorId}',
    ({ path }) => deleteSponsor('club', path.sponsorId),
  ),
  createHandler<Api.ListEventSponsorsData, Api.ListEventSponsorsResponse>(
    'get',
    '/events/{eventId}/sponsors',
    () => sponsorRecords.event,
  ),
  createHandler<Api.SaveEventSponsorData, Api.SaveEventSponsorResponse>(
    'put',
    '/events/{eventId}/sponsors/{sponsorId}',
    ({ path, body }) => saveSponsor('event', path.sponsorId, body),
  ),
  createHandler<Api.DeleteEventSponsorData, void>(
    'delete',
    '/events/{eventId}/sponsors/{sponsorId}',
    ({ path }) => deleteSponsor('event', path.sponsorId),
  ),
  createHandler<Api.ListFlightSponsorsData, Api.ListFlightSponsorsResponse>(
    'get',
    '/flights/{flightId}/sponsors',
    () => sponsorRecords.flight,
  ),
];
