import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import { SponsorLogo } from '@/components/sponsors';
import { useFlightSponsors } from '@/hooks/sponsors/useSponsors';
import { spacing } from '@/theme';

interface SummarySponsorsProps {
  flightId: string;
}

export default function SummarySponsors({ flightId }: SummarySponsorsProps): ReactElement | null {
  const sponsors = useFlightSponsors(flightId);
  if (sponsors.length === 0) return null;

  return (
    <Column gap="sm" align="center" style={styles.sponsors}>
      <Text variant="overline" color="onSurfaceVariant">
        With thanks to
      </Text>
      <Row wrap gap="md" justify="center">
        {sponsors.map((sponsor) => (
          <SponsorLogo key={sponsor.id} sponsor={sponsor} height={28} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sponsors: { paddingTop: spacing.xs },
});
