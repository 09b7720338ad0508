import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Card, Icon, Row, Text, Touchable } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { radii, spacing, useAppTheme } from '@/theme';

interface TeeOffCardProps {
  flightCode: string;
  teeOffAction: ButtonProps;
}

export default function TeeOffCard({ flightCode, teeOffAction }: TeeOffCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Flight code ${flightCode}, add players`}
        onPress={() => navigation.navigate('FlightPlayers')}
        style={styles.codeButton}
      >
        <Text variant="overline" color="onSurfaceVariant">
          Flight code
        </Text>
        <Row>
          <Text variant="headlineLarge" maxFontSizeMultiplier={1} style={styles.code}>
            {flightCode}
          </Text>
          <Icon name="account-plus" size={22} color={colors.primary} />
        </Row>
      </Touchable>
      <Button {...teeOffAction} size="large" icon="golf-tee" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  codeButton: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  code: { letterSpacing: 2 },
});
