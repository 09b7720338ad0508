import type { ReactElement } from 'react';

import { SponsorLogo } from '@/components/sponsors';
import { useFlightSponsors } from '@/hooks/useSponsors';

interface LeaderboardSponsorProps {
  flightId: string;
  height: number;
}

/** For the screen header. */
export default function LeaderboardSponsor({
  flightId,
  height,
}: LeaderboardSponsorProps): ReactElement | null {
  const sponsor = useFlightSponsors(flightId).find(({ isOnLeaderboard }) => isOnLeaderboard);
  return sponsor ? <SponsorLogo sponsor={sponsor} height={height} isOnBrand /> : null;
}
