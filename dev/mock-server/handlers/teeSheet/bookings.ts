import type * as Api from '@/api/generated';

import { createErrorResponse, createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { accountRecords } from '../account/accounts';
import { MOCK_COURSE } from '../courses/courses';
import { flightRecords } from '../flights/flights';

export function createMockTeeTime(overrides: Partial<Api.TeeTime> = {}): Api.TeeTime {
  return {
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    teeTime: Date.now(),
    startHole: 1,
    startHoleLabel: '1',
    holeCount: 18,
    groupSize: 4,
    usesCarts: false,
    teeSets: [],
    utcOffsetMinutes: 0,
    isTaken: false,
    ...overrides,
  };
}

interface BookingRecords {
  offersByCode: Record<string, Api.TeeTimeOffer>;
  teeTimes: Api.TeeTime[];
  ownBookings: Api.OwnBooking[];
  requests: Api.BookingRequest[];
  adoptedGuestTokens: string[];
  storeLinks: Api.StoreLinks;
}

export const bookingRecords = defineRecords<BookingRecords>(() => ({
  offersByCode: {},
  teeTimes: [],
  ownBookings: [],
  requests: [],
  adoptedGuestTokens: [],
  storeLinks: { appStoreUrl: null, playStoreUrl: null },
}));

export const bookingHandlers = [
  createHandler<Api.GetTeeTimeOfferData, Api.GetTeeTimeOfferResponse>(
    'post',
    '/codes/tee-times',
    ({ body }) =>
      bookingRecords.offersByCode[body.code] ?? createErrorResponse(404, 'unknown_flight_code'),
  ),
  createHandler<Api.ListComingTeeTimesData, Api.ListComingTeeTimesResponse>(
    'get',
    '/courses/{courseId}/tee-times',
    () => bookingRecords.teeTimes,
  ),
  createHandler<Api.ListOwnBookingsData, Api.ListOwnBookingsResponse>(
    'get',
    '/me/bookings',
    () => bookingRecords.ownBookings,
  ),
  createHandler<Api.JoinBookingData, Api.JoinBookingResponse>(
    'post',
    '/bookings/join',
    ({ body }) => {
      bookingRecords.requests.push(body);
      return flightRecords.flight;
    },
  ),
  createHandler<Api.StartGuestSessionData, Api.StartGuestSessionResponse>(
    'post',
    '/auth/guest',
    ({ body }) => {
      bookingRecords.requests.push(body);
      const guest = { displayName: 'Guest', email: null, isGuest: true, hasPassword: false };
      accountRecords.user = { ...accountRecords.user, ...guest, isEmailVerified: false };
      flightRecords.isActive = true;
      return { token: 'guest-token', user: accountRecords.user };
    },
  ),
  createHandler<Api.CreateGuestAccountData, Api.CreateGuestAccountResponse>(
    'post',
    '/me/account',
    ({ body: { email, displayName } }) => {
      accountRecords.user = { ...accountRecords.user, email, displayName, isGuest: false };
      return accountRecords.user;
    },
  ),
  createHandler<Api.AdoptGuestRoundData, void>('post', '/me/guest-round', ({ body }) => {
    bookingRecords.adoptedGuestTokens.push(body.guestToken);
  }),
  createHandler<Api.GetStoreLinksData, Api.GetStoreLinksResponse>(
    'get',
    '/store-links',
    () => bookingRecords.storeLinks,
  ),
];
