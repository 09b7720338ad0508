import { parseAppLink } from './parseAppLink';

it.each([
  ['https://pace.example.com/console/magic-link#token=a-B_c', 'MagicLink', { token: 'a-B_c' }],
  ['fairpace://console/verify-email#token=abc', 'VerifyEmail', { token: 'abc' }],
  ['https://pace.example.com/console/invitation/?utm=1#token=abc', 'Invitation', { token: 'abc' }],
  ['https://pace.example.com/console/magic-link', 'MagicLink', { token: '' }],
  ['https://pace.example.com/console/join?code=K7M2QD', 'StartRound', { code: 'K7M2QD' }],
  ['fairpace://join?code=K7M2QD', 'StartRound', { code: 'K7M2QD' }],
])('maps %s to %s', (url, name, params) => {
  expect(parseAppLink(url)).toEqual({ name, params });
});

it.each(['', 'fairpace://console/', 'fairpace://expo-development-client/?url=/join'])(
  'returns null for "%s"',
  (url) => {
    expect(parseAppLink(url)).toBeNull();
  },
);
