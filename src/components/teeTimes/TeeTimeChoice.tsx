import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeeTime } from '@/api/generated';
import { Column, Icon, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatClockTime, joinDetails } from '@/utils';

import { describeGroup, describeStart, getTeeTimeKey } from './teeTimeWording';

interface TeeTimeChoiceProps {
  teeTimes: TeeTime[];
  value: TeeTime | undefined;
  onChange: (teeTime: TeeTime) => void;
}

export default function TeeTimeChoice({
  teeTimes,
  value,
  onChange,
}: TeeTimeChoiceProps): ReactElement {
  const { colors } = useAppTheme();
  const hasSeveralCourses = uniqBy(teeTimes, ({ courseId }) => courseId).length > 1;

  function renderTeeTime(teeTime: TeeTime): ReactElement {
    const isChecked = teeTime === value;
    const isDisabled = teeTime.isTaken && !isChecked;
    const color = isDisabled ? 'onSurfaceVariant' : 'onSurface';
    const details = isDisabled
      ? 'Started. Ask your group for its code'
      : joinDetails(hasSeveralCourses && teeTime.courseName, describeGroup(teeTime));
    return (
      <Touchable
        key={getTeeTimeKey(teeTime)}
        role="radio"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(teeTime)}
        style={[
          styles.row,
          isChecked
            ? { borderColor: colors.primary, backgroundColor: colors.selected }
            : { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
        ]}
      >
        <Text variant={teeTimes.length > 1 ? 'headlineMedium' : 'displaySmall'} color={color}>
          {formatClockTime(teeTime.teeTime, teeTime.utcOffsetMinutes)}
        </Text>
        <Column flex={1}>
          <Text variant="titleSmall" color={color}>
            {describeStart(teeTime)}
          </Text>
          {details !== '' && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {details}
            </Text>
          )}
        </Column>
        {!isDisabled && (
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isChecked ? colors.primary : colors.onSurfaceVariant}
          />
        )}
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label="Tee time" gap="sm">
      {teeTimes.map(renderTeeTime)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
