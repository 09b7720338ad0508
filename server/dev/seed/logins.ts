export interface DemoLogin {
  email: string;
  displayName: string;
  handicap: number;
}

export type ClubLogins = Record<'golfer' | 'marshal' | 'admin' | 'organiser', DemoLogin>;

export const DEMO_PASSWORD = 'fairpace-demo';

export const DEMO_LOGINS = {
  heronLakes: {
    golfer: { email: 'golfer@example.com', displayName: 'Alex Moreau', handicap: 12.4 },
    marshal: { email: 'marshal@example.com', displayName: 'Morgan Hale', handicap: 18 },
    admin: { email: 'admin@example.com', displayName: 'Dana Moss', handicap: 7.9 },
    organiser: { email: 'organiser@example.com', displayName: 'Priya Nair', handicap: 21.3 },
  },
  saltmarshLinks: {
    golfer: {
      email: 'saltmarsh.golfer@example.com',
      displayName: 'Robin Achterberg',
      handicap: 16.2,
    },
    marshal: { email: 'saltmarsh.marshal@example.com', displayName: 'Ewan Pryce', handicap: 24 },
    admin: { email: 'saltmarsh.admin@example.com', displayName: 'Ingrid Solberg', handicap: 10.6 },
    organiser: {
      email: 'saltmarsh.organiser@example.com',
      displayName: 'Tomás Keane',
      handicap: 14.8,
    },
  },
  alderPark: {
    golfer: { email: 'alder.golfer@example.com', displayName: 'Noor Haddad', handicap: 20 },
    marshal: { email: 'alder.marshal@example.com', displayName: 'Colin Weller', handicap: 15.5 },
    admin: { email: 'alder.admin@example.com', displayName: 'Bea Lindqvist', handicap: 9.1 },
    organiser: { email: 'alder.organiser@example.com', displayName: 'Sam Okafor', handicap: 27 },
  },
} satisfies Record<string, ClubLogins>;
