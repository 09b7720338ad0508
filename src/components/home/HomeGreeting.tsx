import { MS_PER_MINUTE } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/brand';
import { Column, Row, Text } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useNow } from '@/hooks/common/useNow';
import { spacing } from '@/theme';
import { formatDate } from '@/utils';

import { formatGreeting } from './homeWording';

export default function HomeGreeting(): ReactElement {
  const { displayName } = useCurrentUser();
  const now = new Date(useNow(MS_PER_MINUTE));

  return (
    <Row style={styles.greeting}>
      <Column flex={1}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatDate(now.getTime(), -now.getTimezoneOffset(), 'long')}
        </Text>
        <Text
          variant="headlineLarge"
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {formatGreeting(displayName, now.getHours())}
        </Text>
      </Column>
      <Logo size={36} />
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingHorizontal: spacing.xs },
});
