import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeeSet } from '@/api/generated';
import { Column, Row, Text, Touchable } from '@/components/common';
import TeeSwatch from '@/components/courseSetup/TeeSwatch';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

interface TeeSetChoiceProps {
  teeSets: TeeSet[];
  value: string | null | undefined;
  onChange: (teeSetId: string) => void;
}

export default function TeeSetChoice({
  teeSets,
  value,
  onChange,
}: TeeSetChoiceProps): ReactElement {
  const { colors } = useAppTheme();
  const checkedStyle = {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  };

  return (
    <Column gap="xs">
      <Text variant="labelMedium" color="onSurfaceVariant">
        Tees
      </Text>
      <Row wrap role="radiogroup" aria-label="Tees" align="stretch">
        {teeSets.map(({ id, name, colour }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={`${name} tees`}
            aria-checked={id === value}
            isTabStop={id === (value ?? teeSets[0]?.id)}
            onPress={() => onChange(id)}
            style={[styles.option, { borderColor: colors.outline }, id === value && checkedStyle]}
          >
            <TeeSwatch colour={colour} size={16} />
            <Text
              variant="labelMedium"
              color={id === value ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 64,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
