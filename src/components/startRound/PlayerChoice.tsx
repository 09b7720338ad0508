import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Column, Icon, IconCircle, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

import { NEW_PLAYER_ID, type PlayerOption } from './joinOptions';

interface PlayerChoiceProps {
  players: PlayerOption[];
  hint?: string;
  value: string | null;
  onChange: (playerId: string) => void;
}

export default function PlayerChoice({
  players,
  hint,
  value,
  onChange,
}: PlayerChoiceProps): ReactElement {
  const { colors } = useAppTheme();
  const enabledPlayers = players.filter(({ isDisabled }) => !isDisabled);
  const hasChoice = value === null || enabledPlayers.length > 1;

  return (
    <Card
      isFlush
      title={hasChoice ? 'Which player are you?' : 'Your flight'}
      subtitle={hasChoice ? hint : undefined}
    >
      <View role="radiogroup" aria-label="Your name">
        {players.map(({ id, name, description, isDisabled }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            isTabStop={id === (value ?? enabledPlayers[0]?.id)}
            disabled={isDisabled}
            onPress={() => onChange(id)}
            style={[
              styles.row,
              index > 0 && { borderTopWidth: 1, borderColor: colors.outlineVariant },
              id === value && { backgroundColor: colors.selected },
            ]}
          >
            {id === NEW_PLAYER_ID ? (
              <IconCircle icon="plus" tone="neutral" />
            ) : (
              <Avatar name={name} />
            )}
            <Column flex={1}>
              <Text variant="titleMedium" color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}>
                {name}
              </Text>
              {description !== undefined && (
                <Text variant="bodySmall" color="onSurfaceVariant">
                  {description}
                </Text>
              )}
            </Column>
            {!isDisabled && (
              <Icon
                name={id === value ? 'check-circle' : 'circle-outline'}
                size={24}
                color={id === value ? colors.primary : colors.onSurfaceVariant}
              />
            )}
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
