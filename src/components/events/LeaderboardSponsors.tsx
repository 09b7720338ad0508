import { MS_PER_SECOND } from '@fairpace/domain';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Sponsor } from '@/api/generated';
import { Row, Text } from '@/components/common';
import { SponsorLogo } from '@/components/sponsors';
import { useNow } from '@/hooks/useNow';

interface LeaderboardSponsorsProps {
  sponsors: Sponsor[];
  /** Further sponsors take turns. */
  maxCount: number;
  logoHeight: number;
  hasCaption: boolean;
}

const ROTATION_INTERVAL_MS = 15 * MS_PER_SECOND;

/** For a dark green surface. */
export default function LeaderboardSponsors({
  sponsors,
  maxCount,
  logoHeight,
  hasCaption,
}: LeaderboardSponsorsProps): ReactElement | null {
  const turnIndex = Math.floor(useNow(ROTATION_INTERVAL_MS) / ROTATION_INTERVAL_MS);
  const groups = chunk(sponsors, maxCount);
  const group = groups[turnIndex % groups.length];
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
