import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Sponsor } from '@/api/generated';
import { Row, Text } from '@/components/common';
import { SponsorLogo } from '@/components/sponsors';

import { usePageRotation } from './usePageRotation';

interface LeaderboardSponsorsProps {
  sponsors: Sponsor[];
  /** More sponsors than this rotate in groups of `maxCount`. */
  maxCount: number;
  logoHeight: number;
  hasCaption: boolean;
}

/** For a dark green surface. */
export default function LeaderboardSponsors({
  sponsors,
  maxCount,
  logoHeight,
  hasCaption,
}: LeaderboardSponsorsProps): ReactElement | null {
  const groups = chunk(sponsors, maxCount);
  const group = groups[usePageRotation(groups.length).pageIndex];
  if (!group) return null;

  return (
    <Row style={{ gap: logoHeight / 3 }}>
      {hasCaption && (
        <Text
          variant="caption"
          color="onBrandVariant"
          style={{ fontSize: logoHeight / 3, lineHeight: logoHeight / 2 }}
        >
          Presented by
        </Text>
      )}
      {group.map((sponsor) => (
        <SponsorLogo key={sponsor.id} sponsor={sponsor} height={logoHeight} isOnBrand />
      ))}
    </Row>
  );
}
