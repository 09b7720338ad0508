import type { ReactElement } from 'react';

import { SponsorLogo } from '@/components/sponsors';
import { useFlightSponsors } from '@/hooks/sponsors/useSponsors';

interface LeaderboardSponsorProps {
  flightId: string;
}

/** A larger logo leaves too little room for the title on a small phone. */
const LOGO_HEIGHT = 20;

/** For the screen header. */
export default function LeaderboardSponsor({
  flightId,
}: LeaderboardSponsorProps): ReactElement | null {
  const sponsor = useFlightSponsors(flightId).find(({ isOnLeaderboard }) => isOnLeaderboard);
  return sponsor ? <SponsorLogo sponsor={sponsor} height={LOGO_HEIGHT} isOnBrand /> : null;
}
