import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { User } from '@/api/generated';
import { Avatar, Column, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

interface ProfileHeroProps {
  user: User;
}

/** Above this, the name needs the whole width. The card below also shows the handicap. */
const MAX_FONT_SCALE_WITH_HANDICAP = 1.15;

export default function ProfileHero({ user }: ProfileHeroProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Row gap="md" style={styles.hero}>
      <Avatar name={user.displayName} size={56} />
      <Column flex={1}>
        <Text variant="overline" color="onBrandVariant">
          Profile
        </Text>
        <Text variant="headlineMedium" color="onBrand" headingLevel={1} numberOfLines={2}>
          {user.displayName}
        </Text>
      </Column>
      {user.handicap !== null && fontScale <= MAX_FONT_SCALE_WITH_HANDICAP && (
        <Column align="flex-end">
          <Text variant="overline" color="onBrandVariant">
            Handicap
          </Text>
          <Text variant="headlineMedium" color="accent">
            {user.handicap.toFixed(1)}
          </Text>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'stretch', paddingTop: spacing.xl },
});
