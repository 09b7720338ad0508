import type { PendingRoute } from '@/stores/pendingRouteStore';

/** The route that an HTTPS or `fairpace://` link opens in the phone app, or null for any other URL. */
export function parseAppLink(url: string): PendingRoute | null {
  const [address = '', fragment] = url.split('#');
  const [path = '', query] = address.split('?');
  const token = new URLSearchParams(fragment).get('token') ?? '';
  const code = new URLSearchParams(query).get('code') ?? undefined;

  switch (path.split('/').filter(Boolean).at(-1)) {
    case 'magic-link':
      return { name: 'MagicLink', params: { token } };
    case 'verify-email':
      return { name: 'VerifyEmail', params: { token } };
    case 'invitation':
      return { name: 'Invitation', params: { token } };
    case 'join':
      return { name: 'StartRound', params: { code } };
    default:
      return null;
  }
}
